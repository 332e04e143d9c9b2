import type { Account, Me, SignedIn } from '@merchant-delivery/domain/accounts';
import type { Membership } from '@merchant-delivery/domain/members';
import type { AppConfig } from '@merchant-delivery/domain/platform';
import type { LocalRepository } from '../../repositories/LocalRepository';
import type { TokenVault } from '../../repositories/TokenVault';
import { createSessionStore, type Session } from '../../stores/sessionStore';
import { failedWith, tolerate } from '../../utils/failure';
import { ApiClient } from '../api/ApiClient';
import type { ServerClock } from '../live/ServerClock';

type StoredSession = Omit<Session, 'token'>;

interface SessionParts {
  serverUrl: string;
  vault: TokenVault;
  storage: LocalRepository;
  clock: ServerClock;
  /** Wipes what the device holds for any membership but these. */
  forgetAllBut: (membershipIds: string[]) => Promise<unknown>;
}

/** Who is signed in, and which of their memberships is in use. */
export class SessionService {
  readonly store = createSessionStore();

  constructor(private readonly parts: SessionParts) {}

  /** The API as the user, outside any membership. */
  get api(): ApiClient {
    return this.apiFor(this.session?.token);
  }

  /** Opens on what the device remembers, without waiting for the server. */
  async restore(): Promise<void> {
    const { vault, storage } = this.parts;
    try {
      const [token, stored, config] = await Promise.all([
        vault.read(),
        storage.read<StoredSession>('session'),
        storage.read<AppConfig>('config'),
      ]);
      this.store.setState({ config, session: token && stored ? { ...stored, token } : null });
      this.loadConfig().catch(tolerate);
      if (stored) void this.recheck();
      else if (token) await this.adopt(token, await this.apiFor(token).get<Me>('/me'));
    } finally {
      this.store.setState({ isRestoring: false });
    }
  }

  async begin({ token, ...account }: SignedIn): Promise<void> {
    await this.parts.vault.write(token);
    await this.adopt(token, account);
    this.loadConfig().catch(tolerate);
  }

  /** Asks the server what still holds. A refused token ends the session; a lost membership is left. */
  async recheck(): Promise<void> {
    const asked = this.session;
    if (!asked) return;
    try {
      const me = await this.api.get<Me>('/me');
      this.parts.clock.sync(me.now);
      // An answer from before a sign-out, a switch or a new membership must not undo it.
      if (this.session === asked) await this.adopt(asked.token, me);
    } catch (error) {
      tolerate(error);
    }
  }

  /** Switches to a membership, which may be one that the user has just gained. */
  async enter(membership: Membership): Promise<void> {
    if (!this.session) return;
    const { token, user, memberships } = this.session;
    const isKnown = memberships.some(({ id }) => id === membership.id);
    await this.adopt(token, { user, memberships: isKnown ? memberships : [...memberships, membership] }, membership.id);
  }

  /** Works offline too: the device forgets the token, which then expires unused. */
  async signOut(): Promise<void> {
    const farewell = this.api.post('/auth/sign-out').catch(tolerate);
    await this.end();
    await farewell;
  }

  async end(): Promise<void> {
    this.store.setState({ session: null });
    await Promise.all([this.parts.vault.clear(), this.parts.storage.remove('session'), this.parts.forgetAllBut([])]);
  }

  private get session(): Session | null {
    return this.store.getState().session;
  }

  private apiFor(token: string | undefined): ApiClient {
    return new ApiClient(this.parts.serverUrl, token ? { token } : null, failure => {
      this.store.setState({ isUnreachable: failedWith(failure, 'no_answer') });
      if (token && token === this.session?.token && failedWith(failure, 'unauthenticated')) this.end().catch(tolerate);
    });
  }

  private async adopt(token: string, account: Account, wantedId = this.session?.membershipId): Promise<void> {
    const memberships = account.memberships.filter(membership => membership.active);
    const membershipId = (memberships.find(({ id }) => id === wantedId) ?? memberships[0])?.id ?? null;
    const stored: StoredSession = { user: account.user, memberships, membershipId };
    this.store.setState({ session: { ...stored, token } });
    await Promise.all([this.parts.storage.write('session', stored), this.parts.forgetAllBut(memberships.map(({ id }) => id))]);
  }

  private async loadConfig(): Promise<void> {
    const config = await this.apiFor(undefined).get<AppConfig>('/config');
    this.store.setState({ config });
    await this.parts.storage.write('config', config);
  }
}
