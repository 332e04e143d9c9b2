import type { Promotion } from '@merchant-delivery/domain/promotions';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useRecordWrites, useReplica, type RecordWrites, type Watched } from './useReplica';

export const usePromotions = (): Watched<Promotion[]> => useReplica(useWorkspace().shop.promotions);

export const usePromotionWrites = (promotion: Promotion | null): RecordWrites<Promotion> =>
  useRecordWrites(useWorkspace().shop.promotions, promotion);
