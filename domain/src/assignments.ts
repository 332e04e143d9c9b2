import { z } from 'zod';
import { draftIdField, idField, MAX_INTEGER, optionalField, reasonField, timestampField } from './fields';
import { uploadUrlField } from './photos';

export const ASSIGNMENT_STATUSES = ['assigned', 'picked_up', 'delivered', 'released'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export const OPEN_ASSIGNMENT_STATUSES = ['assigned', 'picked_up'] as const satisfies readonly AssignmentStatus[];

/** The `release_reason` of a release that nobody typed a reason for. The app translates these. */
export const AUTOMATIC_RELEASE_REASONS = ['reassigned', 'order_closed', 'rider_removed'] as const;
export type AutomaticReleaseReason = (typeof AUTOMATIC_RELEASE_REASONS)[number];

export const HANDOVERS = ['handed', 'left_at_door', 'other_person'] as const;
export type Handover = (typeof HANDOVERS)[number];

/** A member's id or name is `null` for a customer, and a name is `null` once its account is deleted. */
export const assignmentSchema = z.object({
  id: idField,
  order_id: idField,
  rider_id: idField.nullable(),
  rider_name: z.string().nullable(),
  status: z.enum(ASSIGNMENT_STATUSES),
  proof_photo_url: z.string().nullable(),
  proof_attached_at: timestampField.nullable(),
  confirmed_by: idField.nullable(),
  confirmed_by_name: z.string().nullable(),
  release_reason: z.string().nullable(),
  assigned_at: timestampField,
  picked_up_at: timestampField.nullable(),
  delivered_at: timestampField.nullable(),
  released_at: timestampField.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const isOpenAssignment = (assignment: Pick<Assignment, 'status'> | null | undefined): boolean =>
  OPEN_ASSIGNMENT_STATUSES.some(status => status === assignment?.status);

export const assignmentDraftSchema = z.object({
  id: draftIdField,
  order_id: idField,
  rider_id: idField,
  order_version: optionalField(z.int().min(0).max(MAX_INTEGER)),
});
export type AssignmentDraft = z.infer<typeof assignmentDraftSchema>;

export const assignmentStepSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('picked_up') }),
  z.object({ status: z.literal('delivered'), proof_photo_url: uploadUrlField.nullish() }),
  z.object({ status: z.literal('released'), release_reason: reasonField }),
  z.object({ status: z.null().optional(), proof_photo_url: uploadUrlField }),
]);
export type AssignmentStep = z.infer<typeof assignmentStepSchema>;
