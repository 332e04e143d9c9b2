import { z } from 'zod';
import { ApiError } from '@merchant-delivery/domain/errors';
import { appConfigSchema, diagnosticsSchema } from '@merchant-delivery/domain/platform';
import { route, type Route } from '../../http/route';
import { recordDiagnostics } from './diagnostics';

interface Platform {
  isDemo: boolean;
  /** Whether events reach this process's sockets. */
  isLive(): boolean;
}

export const platformRoutes = ({ isDemo, isLive }: Platform): Route[] => [
  route(
    'GET /health',
    { summary: 'Whether this server can serve', allow: ['anyone'], answer: z.object({ status: z.literal('ok') }) },
    async ({ context }) => {
      await context.reader.selectFrom('schema_migrations').select('version').execute();
      if (!isLive()) throw new ApiError('unavailable', { message: 'The database is not delivering events' });
      return { status: 'ok' as const };
    }
  ),
  route(
    'GET /config',
    { summary: 'What the app needs before sign-in', allow: ['anyone'], answer: appConfigSchema },
    async ({ context }) => ({
      mapbox_token: context.settings.MAPBOX_TOKEN ?? null,
      demo: isDemo,
    })
  ),
  route(
    'POST /diagnostics',
    { summary: 'Count screen views and errors, unlinked from anyone', allow: ['anyone'], body: diagnosticsSchema },
    ({ context, body, request }) => recordDiagnostics(context, body, request.ip)
  ),
];
