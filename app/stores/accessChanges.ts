import type { Membership } from '@merchant-delivery/domain/members';

/** A change to one of the user's memberships, which they are shown until they dismiss it. */
export interface AccessChange {
  kind: 'lost' | 'gained' | 'becameOwner' | 'becameStaff';
  membership: Membership;
}

function changesBetween(before: Membership[], after: Membership[]): AccessChange[] {
  const lost = before.filter(old => !after.some(({ id }) => id === old.id));
  const changes: AccessChange[] = lost.map(membership => ({ kind: 'lost', membership }));
  for (const membership of after) {
    const old = before.find(({ id }) => id === membership.id);
    if (!old) changes.push({ kind: 'gained', membership });
    else if (old.role !== membership.role) changes.push({ kind: membership.role === 'owner' ? 'becameOwner' : 'becameStaff', membership });
  }
  return changes;
}

export const withoutChangeOf = (changes: AccessChange[], membershipId: string): AccessChange[] =>
  changes.filter(({ membership }) => membership.id !== membershipId);

/** Adds what differs between two lists of memberships. Only the latest change of each membership is kept. */
export function withAccessChanges(shown: AccessChange[], before: Membership[], after: Membership[]): AccessChange[] {
  return changesBetween(before, after).reduce((changes, change) => [...withoutChangeOf(changes, change.membership.id), change], shown);
}
