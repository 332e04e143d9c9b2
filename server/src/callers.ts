import { Refusal } from '@merchant-delivery/domain/errors';
import { ROLES, type Role } from '@merchant-delivery/domain/members';

/** Signed in, whatever their memberships. */
export interface SignedInUser {
  role: 'user' | Role;
  tokenHash: string;
  userId: string;
}

export interface Member<Held extends Role = Role> extends SignedInUser {
  role: Held;
  membershipId: string;
  businessId: string;
}

export type ShopMember = Member<'owner' | 'staff'>;
export type Rider = Member<'rider'>;

/** The holder of one order's token. */
export interface Customer {
  role: 'customer';
  tokenHash: string;
  orderId: string;
  businessId: string;
}

/** Someone who can hold a socket, and take a side in a thread. */
export type Participant = ShopMember | Rider | Customer;

export type Caller = (SignedInUser & { role: 'user' }) | Participant | { role: 'customer_app' };

/** What a handler is given for each kind of caller that it allows. */
export interface Callers {
  anyone: undefined;
  user: SignedInUser;
  owner: Member<'owner'>;
  staff: Member<'staff'>;
  rider: Rider;
  customer: Customer;
  customer_app: { role: 'customer_app' };
}

export type Audience = keyof Callers;

export const PARTICIPANTS = [...ROLES, 'customer'] as const;

export function admit<Allowed extends Audience>(caller: Caller, allowed: readonly Allowed[]): Callers[Allowed] {
  if (allowed.some(audience => audience === caller.role || (audience === 'user' && 'userId' in caller))) return caller as Callers[Allowed];
  const needsMembership = caller.role === 'user' && allowed.some(audience => ROLES.some(role => role === audience));
  throw new Refusal('forbidden', needsMembership ? { message: 'X-Membership-Id must name one of your active memberships' } : {});
}

/** How a participant signs a message, and is named in a thread. */
export const participantId = (participant: Participant): string =>
  participant.role === 'customer' ? participant.orderId : participant.membershipId;
