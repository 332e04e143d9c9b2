import { CODE_NAME, type Diagnostics } from '@merchant-delivery/domain/platform';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { logIfUnexpected } from '../../utils/errors';
import type { ApiClient } from '../api/ApiClient';

const SEND_EVERY_MS = 5 * MINUTE_MS;

/** Counts screens and errors by their names in the code, and sends them with no token, id or text of the user's. */
export class DiagnosticsService {
  private screens: Diagnostics['screens'] = [];
  private errors: Diagnostics['errors'] = [];
  private screen = 'Start';

  constructor(
    private readonly anonymousApi: ApiClient,
    private readonly platform: Diagnostics['platform']
  ) {}

  /** Sends the counts at intervals, until the returned function is called. */
  run(): () => void {
    const timer = setInterval(() => this.flush(), SEND_EVERY_MS);
    return () => clearInterval(timer);
  }

  countScreen(screen: string): void {
    if (screen === this.screen) return;
    this.screen = screen;
    const tally = this.screens.find(entry => entry.screen === screen);
    if (tally) tally.count++;
    else this.screens.push({ screen, count: 1 });
  }

  countError(kind: string): void {
    const tally = this.errors.find(entry => entry.screen === this.screen && entry.kind === kind);
    if (tally) tally.count++;
    else this.errors.push({ screen: this.screen, kind, count: 1 });
  }

  flush(): void {
    const { platform, screens, errors } = this;
    if (screens.length + errors.length === 0) return;
    this.screens = [];
    this.errors = [];
    const names = [...screens.map(({ screen }) => screen), ...errors.flatMap(({ screen, kind }) => [screen, kind])];
    if (names.every(name => CODE_NAME.test(name)))
      this.anonymousApi.post('/diagnostics', { platform, screens, errors }).catch(logIfUnexpected);
  }
}
