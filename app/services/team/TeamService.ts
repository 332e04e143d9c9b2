import type { Me } from '@merchant-delivery/domain/accounts';
import type { Invite, Membership } from '@merchant-delivery/domain/members';
import { failedWith } from '../../utils/errors';
import { settleWrite } from '../api/settleWrite';
import type { LiveService } from '../live/Channel';
import type { SessionService } from '../session/SessionService';
import { RecordList } from '../shop/RecordList';
import { Replica, type ReplicaParts } from '../shop/Replica';

/** Who belongs to the business, who is invited, and who owns it. */
export class TeamService implements LiveService {
  readonly members: RecordList<Membership>;
  /** Never started: a code lets its holder in, so it stays out of the device's cache. */
  readonly invites: Replica<Invite[]>;

  constructor(
    private readonly parts: ReplicaParts,
    private readonly session: Pick<SessionService, 'recheck'>
  ) {
    this.members = new RecordList(parts, 'members', { topics: ['members'] });
    this.invites = new Replica(parts, { key: 'invites', topics: ['members'], fetch: () => parts.api.getAll('/invites') });
  }

  start(): Promise<void> {
    return this.members.start();
  }

  async invite(role: Invite['role']): Promise<void> {
    const knownCodes = this.invites.value?.map(({ code }) => code) ?? [];
    const write = this.parts.api
      .post<Invite>('/invites', { role })
      .then(invite => this.invites.update(invites => [invite, ...invites.filter(({ code }) => code !== invite.code)]));
    await this.invites.settle(write, invites => invites.some(invite => invite.role === role && !knownCodes.includes(invite.code)));
  }

  async cancelInvite(code: string): Promise<void> {
    const write = this.parts.api
      .delete(`/invites/${code}`)
      .then(() => this.invites.update(all => all.filter(invite => invite.code !== code)));
    await this.invites.settle(write, invites => invites.every(invite => invite.code !== code));
  }

  async rename(membershipId: string, name: string): Promise<void> {
    await this.members.change(membershipId, { display_name: name });
    await this.session.recheck();
  }

  /** For any role: it does not read the list of members, which a rider may not. */
  async setOwnPhone(membershipId: string, phone: string | null): Promise<void> {
    const { api } = this.parts;
    const isSaved = ({ memberships }: Me): boolean => memberships.some(held => held.id === membershipId && held.phone === phone);
    await settleWrite(api.patch('/membership', { phone }), () => api.get<Me>('/me').then(isSaved));
    await this.session.recheck();
  }

  async transferBusiness(membershipId: string): Promise<void> {
    const write = this.parts.api.post('/business/transfer', { membership_id: membershipId });
    await this.members.settle(write, members => members.some(({ id, role }) => id === membershipId && role === 'owner'));
    await this.session.recheck();
  }

  async deleteBusiness(): Promise<void> {
    const { api } = this.parts;
    await settleWrite(api.delete('/business'), () =>
      api.get('/business').then(
        () => false,
        // The membership went with the business.
        (error: unknown) => failedWith(error, 'forbidden', 'not_found') || Promise.reject(error)
      )
    );
    await this.session.recheck();
  }
}
