import type { Assignment } from '@merchant-delivery/domain/assignments';
import { isClosedUndelivered } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { confirmerText, memberNameOf, releaseReasonText } from './deliveryWords';
import { orderStatusLook } from './orderStatusLook';
import type { Tone } from './theme';

interface Milestone {
  at: string;
  title: string;
  detail?: string;
  tone: Tone;
  proofUrl?: string | null;
}

const happened = (at: string | null, milestone: Omit<Milestone, 'at'>): Milestone[] => (at === null ? [] : [{ at, ...milestone }]);

function milestonesOf(assignment: Assignment): Milestone[] {
  const { assigned_at, picked_up_at, released_at, delivered_at, proof_attached_at, proof_photo_url: proofUrl } = assignment;
  const name = memberNameOf(assignment.rider_name);
  const isProofLate = proof_attached_at !== delivered_at;
  return [
    ...happened(assigned_at, { title: t('delivery.assignedTo', { name }), tone: 'info' }),
    ...happened(picked_up_at, { title: t('delivery.pickedUpBy', { name }), tone: 'info' }),
    ...happened(released_at, { title: t('delivery.releasedFrom', { name }), detail: releaseReasonText(assignment), tone: 'warning' }),
    ...happened(delivered_at, {
      title: t('status.delivered'),
      detail: confirmerText(assignment),
      tone: 'success',
      proofUrl: isProofLate ? null : proofUrl,
    }),
    ...happened(isProofLate ? proof_attached_at : null, { title: t('delivery.photoAddedLater'), tone: 'success', proofUrl }),
  ];
}

/** What has happened to an order, oldest first. The order of events is known, so equal times cannot shuffle them. */
export function timelineOf(order: Order, assignments: readonly Assignment[]): Milestone[] {
  const { label, tone } = orderStatusLook(order);
  const hasFailed = isClosedUndelivered(order) || order.status === 'rejected' || order.status === 'cancelled';
  return [
    ...happened(order.created_at, { title: t('delivery.placed'), tone: 'info' }),
    ...happened(order.accepted_at, { title: t('status.accepted'), tone: 'info' }),
    ...assignments.flatMap(milestonesOf),
    ...happened(hasFailed ? order.finished_at : null, { title: label, tone }),
  ];
}
