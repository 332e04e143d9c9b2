import { timeOfDayField } from '@merchant-delivery/domain/hours';
import { PROMOTION_KINDS, promotionDraftSchema, type Promotion } from '@merchant-delivery/domain/promotions';
import { DAY_MS, isoTime } from '@merchant-delivery/domain/time';
import { z } from 'zod';
import { instantAt, wallClockAt } from '../../utils/wallClock';

const USUAL_LENGTH_MS = 7 * DAY_MS;

const momentField = z.object({ date: z.string(), time: timeOfDayField }).transform(moment => isoTime(instantAt(moment)));

/** Turns what is typed into a promotion, and leaves the judging of it to the server's own schema. */
export const promotionFormSchema = z
  .object({
    title: z.string(),
    kind: z.enum(PROMOTION_KINDS),
    value: z.string(),
    min_order: z.string(),
    code: z.string(),
    starts_at: momentField,
    ends_at: momentField,
    max_uses: z.string(),
    active: z.boolean(),
  })
  .transform((typed): z.input<typeof promotionDraftSchema> => ({
    ...typed,
    value: typed.kind === 'free_delivery' ? 0 : typed.value,
    max_uses: typed.max_uses.trim() || null,
  }))
  .pipe(promotionDraftSchema);

export type PromotionForm = z.input<typeof promotionFormSchema>;

export const blankPromotionForm = (now: number): PromotionForm => ({
  title: '',
  kind: 'percent',
  value: '',
  min_order: '0',
  code: '',
  starts_at: { ...wallClockAt(now), time: '00:00' },
  ends_at: { ...wallClockAt(now + USUAL_LENGTH_MS), time: '23:59' },
  max_uses: '',
  active: true,
});

export const promotionFormOf = ({
  title,
  kind,
  value,
  min_order,
  code,
  starts_at,
  ends_at,
  max_uses,
  active,
}: Promotion): PromotionForm => ({
  title,
  kind,
  value: { percent: String(Number(value)), fixed: value, free_delivery: '' }[kind],
  min_order,
  code: code ?? '',
  starts_at: wallClockAt(starts_at),
  ends_at: wallClockAt(ends_at),
  max_uses: String(max_uses ?? ''),
  active,
});
