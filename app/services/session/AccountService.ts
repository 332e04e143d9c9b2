import type { SignedIn } from '@merchant-delivery/domain/accounts';
import type { BusinessDraft, FoundedBusiness } from '@merchant-delivery/domain/business';
import type { InviteRedemption, Membership } from '@merchant-delivery/domain/members';
import type { Page } from '@merchant-delivery/domain/paging';
import type { Place } from '@merchant-delivery/domain/places';
import { t } from 'i18next';
import type * as Passkeys from 'react-native-passkeys';
import { failedWith, TranslatedError } from '../../utils/errors';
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
  constructor(
    private readonly session: SessionService,
    private readonly authenticator: Authenticator
  ) {}

  requestCode(email: string): Promise<void> {
    return this.session.api.post('/auth/start', { email });
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const verifying = this.session.api.post<SignedIn>('/auth/verify', { email, code });
    await this.session.begin(await verifying.catch(error => translateSignInError(error, t('account.wrongCode'))));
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

  async findPlaces(address: string): Promise<Place[]> {
    return (await this.session.api.post<Pick<Page<Place>, 'items'>>('/geocode', { address })).items;
  }

  async createBusiness(draft: BusinessDraft): Promise<void> {
    await this.session.enter((await this.session.api.post<FoundedBusiness>('/businesses', draft)).membership);
  }

  async join(redemption: InviteRedemption): Promise<void> {
    await this.session.enter(await this.session.api.post<Membership>('/invites/redeem', redemption));
  }

  async deleteAccount(): Promise<void> {
    await this.session.api.delete('/me');
    await this.session.end();
  }
}
