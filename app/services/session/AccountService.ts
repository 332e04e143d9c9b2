import { MAX_WRONG_TRIES, type Me, type SignedIn } from '@merchant-delivery/domain/accounts';
import type { BusinessDraft, FoundedBusiness } from '@merchant-delivery/domain/business';
import type { InviteRedemption, Membership } from '@merchant-delivery/domain/members';
import type { Page } from '@merchant-delivery/domain/paging';
import type { Place, PlaceHints } from '@merchant-delivery/domain/places';
import { t } from 'i18next';
import { failedWith, TranslatedError } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import { PasskeyService, type Authenticator } from './PasskeyService';
import type { SessionService } from './SessionService';

/** What a user does with their account, outside any one membership. */
export class AccountService {
  readonly passkeys: PasskeyService;
  /** The memberships that the user had before a Join that may have worked without a reply. */
  private idsBeforeJoin: string[] | null = null;

  constructor(
    private readonly session: SessionService,
    authenticator: Authenticator
  ) {
    this.passkeys = new PasskeyService(session, authenticator);
  }

  async requestCode(email: string): Promise<void> {
    await this.session.api.post('/auth/start', { email }).catch((error: unknown) => {
      throw failedWith(error, 'invalid') && error.fields.email ? new TranslatedError(t('fieldErrors.not_deliverable')) : error;
    });
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const verifying = this.session.api.post<SignedIn>('/auth/verify', { email, code });
    const signedIn = await verifying.catch((error: unknown) => {
      // Without a token the server cannot be asked whether the code was used.
      if (failedWith(error, 'no_answer')) throw new TranslatedError(t('account.codeUnanswered'));
      if (!failedWith(error, 'unauthenticated')) throw error;
      throw new TranslatedError(error.fields.code ? t('account.deadCode', { tries: MAX_WRONG_TRIES }) : t('account.wrongCode'));
    });
    await this.session.begin(signedIn);
  }

  async findPlaces(address: string, hints: PlaceHints): Promise<Place[]> {
    return (await this.session.api.post<Pick<Page<Place>, 'items'>>('/geocode', { address, ...hints })).items;
  }

  /** Safe to repeat with the same `id`, even with other details. */
  async createBusiness(draft: BusinessDraft): Promise<void> {
    const write = this.session.api.post<FoundedBusiness>('/businesses', draft).then(
      ({ membership }) => this.session.enter(membership),
      async (error: unknown) => {
        if (failedWith(error, 'forbidden')) throw new TranslatedError(t('account.mayNotCreate'));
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
    const write = api.delete('/me').then(end, async (error: unknown) => {
      throw failedWith(error, 'owner_must_transfer') ? await this.ownershipError() : error;
    });
    await settleWrite(write, () =>
      api.get('/me').then(
        () => false,
        (error: unknown) => (failedWith(error, 'unauthenticated') ? end().then(() => true) : Promise.reject(error))
      )
    );
  }

  /** Names the businesses that keep the account from being deleted. */
  private async ownershipError(): Promise<TranslatedError> {
    await this.session.recheck();
    const owned = this.session.store.getState().session?.memberships.filter(({ role }) => role === 'owner') ?? [];
    const names = owned.map(({ business_name }) => business_name).join(', ');
    return new TranslatedError(names ? t('account.ownsBusinesses', { count: owned.length, names }) : t('errors.owner_must_transfer'));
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
