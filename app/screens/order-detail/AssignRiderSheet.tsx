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
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { useAssignableRiders, useRiderMoves } from '../../hooks/useDispatch';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useServerTime';
import { memberNameOf } from '../../utils/deliveryWords';
import { Sheet } from './Sheet';

export function AssignRiderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { distance, duration } = useFormats();
  const now = useNow(5 * SECOND_MS);
  const { riders, failure } = useAssignableRiders();
  const assign = useAction(useRiderMoves(order).assign, 'inline');
  const isOffline = useIsOffline();
  const replaced = isOpenAssignment(order.assignment) ? order.assignment : null;

  function ago(instant: string): string {
    const ms = now - Date.parse(instant);
    return ms < MINUTE_MS ? t('delivery.justNow') : t('delivery.ago', { duration: duration(ms) });
  }

  function whereabouts({ distance_m, located_at, last_seen }: AssignableRider): string {
    const place =
      distance_m === null || located_at === null
        ? t('delivery.noPosition')
        : t('delivery.fromStore', { distance: distance(distance_m), ago: ago(located_at) });
    return `${place}\n${t('delivery.seen', { ago: ago(last_seen) })}`;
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
          onPress={() => void assign.run(rider.rider_id).then(isAssigned => isAssigned && onClose())}
        />
      ))}
    </Sheet>
  );
}
