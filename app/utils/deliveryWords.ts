import { AUTOMATIC_RELEASE_REASONS, type Assignment } from '@merchant-delivery/domain/assignments';
import { t } from 'i18next';

/** A deleted account leaves no name behind. */
export const memberNameOf = (name: string | null): string => name ?? t('delivery.formerMember');

export function releaseReasonText({ release_reason }: Pick<Assignment, 'release_reason'>): string {
  const automatic = AUTOMATIC_RELEASE_REASONS.find(reason => reason === release_reason);
  return automatic ? t(`delivery.releasedBecause.${automatic}`) : t('orders.reasonGiven', { reason: release_reason });
}

export function confirmerText({ confirmed_by, confirmed_by_name, rider_id }: Assignment): string {
  return t(confirmed_by === rider_id ? 'delivery.confirmedByRider' : 'delivery.confirmedByShop', { name: memberNameOf(confirmed_by_name) });
}
