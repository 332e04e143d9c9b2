import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import type { Order } from '@merchant-delivery/domain/orders';
import type { AssignableRider } from '@merchant-delivery/domain/riders';
import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Sheet } from '../../components/Sheet';
import { useAnswer } from '../../hooks/useAnswer';
import { useIsOffline } from '../../hooks/useConnection';
import { useAssignableRiders, useRiderMoves } from '../../hooks/useDispatch';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useServerTime';
import { memberNameOf } from '../../utils/deliveryWords';

export function AssignRiderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { distance, duration } = useFormats();
  const now = useNow(5 * SECOND_MS);
  const { riders, failure } = useAssignableRiders();
  const assign = useAnswer(useRiderMoves(order).assign, onClose);
  const isOffline = useIsOffline();
  const replaced = isOpenAssignment(order.assignment) ? order.assignment : null;

  function ago(instant: string): string {
    const ms = now - Date.parse(instant);
    return ms < MINUTE_MS ? t('delivery.justNow') : t('delivery.ago', { duration: duration(ms) });
  }

  function whereabouts({ rider_id, distance_m, located_at, last_seen }: AssignableRider): string {
    const place =
      distance_m === null || located_at === null
        ? t('delivery.noPosition')
        : t('delivery.fromStore', { distance: distance(distance_m), ago: ago(located_at) });
    const hadIt = rider_id === order.assignment?.rider_id && t('delivery.hadThisOrder');
    return [hadIt, place, t('delivery.seen', { ago: ago(last_seen) })].filter(Boolean).join('\n');
  }

  return (
    <Sheet title={t('delivery.assignRider')} onClose={onClose}>
      {replaced && <Notice isBanner icon="swap-horiz" text={t('delivery.replaces', { name: memberNameOf(replaced.rider_name) })} />}
      {isOffline && <Notice isBanner tone="warning" icon="cloud-off" text={t('common.offline')} />}
      {assign.failure !== null && <Notice isBanner tone="danger" text={assign.failure} />}
      {riders === null && <Pending failure={failure} />}
      {riders?.length === 0 && <EmptyNote icon="delivery-dining" title={t('delivery.noRiders')} hint={t('delivery.noRidersHint')} />}
      {riders?.map(rider => (
        <ListRow
          key={rider.rider_id}
          icon="delivery-dining"
          title={rider.display_name}
          detail={whereabouts(rider)}
          isDisabled={isOffline || assign.isRunning}
          onPress={() => void assign.run(rider.rider_id)}
        />
      ))}
    </Sheet>
  );
}
