import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { ApiError } from '@merchant-delivery/domain/errors';
import { digest } from '../secrets';
import type { Settings } from '../settings';

const MAPBOX = 'https://api.mapbox.com';
/** A file, or a folder of scripts, that is named after its content. */
const HASHED_NAME = /([.-][0-9a-f]{16,}[.@]|[/\\]js[/\\][0-9a-f]{12}[/\\])[^/\\]*$/;

export async function secureHeaders(app: FastifyInstance, { PUBLIC_URL, CORS_ORIGINS }: Settings): Promise<void> {
  // Over plain HTTP, as on a shop's own network, browsers ignore these headers and complain of them.
  const isHttps = PUBLIC_URL?.startsWith('https:') ?? false;
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', MAPBOX],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        frameAncestors: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        objectSrc: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    // The customer app shows product photos on its own origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // A Mapbox token that is restricted to a site needs to be told the origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  if (CORS_ORIGINS.length > 0) {
    await app.register(cors, { origin: CORS_ORIGINS, methods: 'GET,POST,PUT,PATCH,DELETE', exposedHeaders: 'retry-after', maxAge: 7200 });
  }
}

/** The page names its scripts after their content, so it differs for every build. `undefined` where none was made. */
export const buildIn = (folder: string): Promise<string | undefined> =>
  readFile(join(folder, 'index.html'), 'utf8').then(digest, () => undefined);

/** Serves a folder under `prefix`. A path without an extension is a screen: it gets the file that `pages` names for it, or index.html. */
export async function serveFolder(app: FastifyInstance, prefix: string, root: string, pages: Record<string, string> = {}): Promise<void> {
  const files = async (scope: FastifyInstance): Promise<void> => {
    scope.addHook('onRequest', async (_request, reply) => void reply.header('vary', 'accept-encoding, origin'));
    await scope.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    scope.setNotFoundHandler(({ method, url }, reply) => {
      const [path = ''] = url.split('?');
      if (!['GET', 'HEAD'].includes(method) || extname(path)) throw new ApiError('not_found');
      return reply.sendFile(pages[path.replace(/\/$/, '')] ?? 'index.html');
    });
  };
  await app.register(files, { prefix });
}
