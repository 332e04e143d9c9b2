import type { Me, SignedIn } from '@merchant-delivery/domain/accounts';
import type { BusinessDraft, FoundedBusiness } from '@merchant-delivery/domain/business';
import type { InviteRedemption, Membership } from '@merchant-delivery/domain/members';
import type { Page } from '@merchant-delivery/domain/paging';
import type { Place, PlaceHints } from '@merchant-delivery/domain/places';
import { t } from 'i18next';
import type * as Passkeys from 'react-native-passkeys';
import { failedWith, TranslatedError } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import type { SessionService } from './SessionService';

type Authenticator = Pick<typeof Passkeys, 'create' | 'get'>;

/** A refusal during sign-in is about the code or passkey, not about a session. */
function translateSignInError(error: unknown, text: string): never {
  throw failedWith(error, 'unauthenticated') ? new TranslatedError(text) : error;
}

/** Platforms do not say whether the user cancelled or has no passkey. */
async function fromAuthenticator<Credential>(prompt: Promise<Credential | null>): Promise<Credential> {
  const credential = await prompt.catch(() => null);
  if (!credential) throw new TranslatedError(t('account.passkeyNotUsed'));
  return credential;
}

/** What a user does with their account, outside any one membership. */
export class AccountService {
  /** The memberships that the user had before a Join that may have worked without a reply. */
  private idsBeforeJoin: string[] | null = null;

  constructor(
    private readonly session: SessionService,
    private readonly authenticator: Authenticator
  ) {}

  requestCode(email: string): Promise<void> {
    return this.session.api.post('/auth/start', { email });
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const verifying = this.session.api.post<SignedIn>('/auth/verify', { email, code });
    const signedIn = await verifying.catch((error: unknown) => {
      // Without a token the server cannot be asked whether the code was used.
      if (failedWith(error, 'no_answer')) throw new TranslatedError(t('account.codeUnanswered'));
      return translateSignInError(error, t('account.wrongCode'));
    });
    await this.session.begin(signedIn);
  }

  async signInWithPasskey(): Promise<void> {
    const options = await this.session.api.post<Parameters<Authenticator['get']>[0]>('/auth/passkey/options');
    const assertion = await fromAuthenticator(this.authenticator.get(options));
    const verifying = this.session.api.post<SignedIn>('/auth/passkey', assertion);
    await this.session.begin(await verifying.catch(error => translateSignInError(error, t('account.unknownPasskey'))));
  }

  async addPasskey(): Promise<void> {
    const options = await this.session.api.post<Parameters<Authenticator['create']>[0]>('/auth/passkey/register/options');
    await this.session.api.post('/auth/passkey/register', await fromAuthenticator(this.authenticator.create(options)));
  }

  async findPlaces(address: string, hints: PlaceHints): Promise<Place[]> {
    return (await this.session.api.post<Pick<Page<Place>, 'items'>>('/geocode', { address, ...hints })).items;
  }

  /** Safe to repeat with the same `id`, even with other details. */
  async createBusiness(draft: BusinessDraft): Promise<void> {
    const write = this.session.api.post<FoundedBusiness>('/businesses', draft).then(
      ({ membership }) => this.session.enter(membership),
      async (error: unknown) => {
        if (!failedWith(error, 'id_reused') || !(await this.enterFounded(draft))) throw error;
      }
    );
    await settleWrite(write, () => this.enterFounded(draft));
  }

  async join(redemption: InviteRedemption): Promise<void> {
    const isRetry = this.idsBeforeJoin !== null;
    const knownIds = this.idsBeforeJoin ?? this.session.store.getState().session?.memberships.map(({ id }) => id) ?? [];
    const enter = async (joined: Membership | undefined): Promise<boolean> => {
      this.idsBeforeJoin = null;
      if (joined) await this.session.enter(joined);
      return joined !== undefined;
    };
    const wasSaved = async (): Promise<boolean> => {
      this.idsBeforeJoin = knownIds;
      return enter(await this.findMembership(({ id }) => !knownIds.includes(id)));
    };
    const write = this.session.api.post<Membership>('/invites/redeem', redemption).then(enter, async (error: unknown) => {
      // The earlier try may have used up the code.
      if (!isRetry || !failedWith(error, 'invite_invalid') || !(await wasSaved())) throw error;
    });
    await settleWrite(write, wasSaved);
  }

  async deleteAccount(): Promise<void> {
    const { api, store } = this.session;
    const token = store.getState().session?.token;
    const end = (): Promise<void> => this.session.end(token);
    await settleWrite(api.delete('/me').then(end), () =>
      api.get('/me').then(
        () => false,
        (error: unknown) => (failedWith(error, 'unauthenticated') ? end().then(() => true) : Promise.reject(error))
      )
    );
  }

  private async findMembership(isWanted: (membership: Membership) => boolean): Promise<Membership | undefined> {
    return (await this.session.api.get<Me>('/me')).memberships.find(membership => membership.active && isWanted(membership));
  }

  /** Enters the business that an earlier request made, if there is one, and gives it the details as they are now. */
  private async enterFounded({ id, display_name, ...details }: BusinessDraft): Promise<boolean> {
    const owner = await this.findMembership(({ business_id }) => business_id === id);
    if (!owner) return false;
    const patch = <Saved>(url: string, data: unknown): Promise<Saved> =>
      this.session.api.request({ method: 'PATCH', url, data, headers: { 'X-Membership-Id': owner.id } });
    await patch('/business', details);
    await this.session.enter(await patch<Membership>(`/members/${owner.id}`, { display_name }));
    return true;
  }
}
