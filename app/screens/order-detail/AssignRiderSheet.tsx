import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import type { Order } from '@merchant-delivery/domain/orders';
import type { AssignableRider } from '@merchant-delivery/domain/riders';
import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { ListRow } from '../../components/ListRow';
import { InlineBanner } from '../../components/InlineBanner';
import { Pending } from '../../components/Pending';
import { Sheet } from '../../components/Sheet';
import { RowIndexContext } from '../../components/taps/useTapGuard';
import { useDialogAction } from '../../hooks/forms/useDialogAction';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useAssignableRiders, useRiderMoves } from '../../hooks/delivery/useDispatch';
import { useFormats } from '../../hooks/display/useFormats';
import { useNow } from '../../hooks/device/useServerTime';
import { memberNameOf } from '../../utils/deliveryWords';

export function AssignRiderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { distance, duration } = useFormats();
  const now = useNow(5 * SECOND_MS);
  const { riders, error } = useAssignableRiders();
  const assign = useDialogAction(useRiderMoves(order).assign, onClose);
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
      {replaced && (
        <InlineBanner isFullWidth icon="swap-horiz" text={t('delivery.replaces', { name: memberNameOf(replaced.rider_name) })} />
      )}
      {isOffline && <InlineBanner isFullWidth tone="warning" icon="cloud-off" text={t('common.offline')} />}
      {assign.error !== null && <InlineBanner isFullWidth tone="danger" text={assign.error} />}
      {riders === null && <Pending error={error} />}
      {riders?.length === 0 && <EmptyNote icon="delivery-dining" title={t('delivery.noRiders')} hint={t('delivery.noRidersHint')} />}
      {riders?.map((rider, index) => (
        <RowIndexContext key={rider.rider_id} value={index}>
          <ListRow
            icon="delivery-dining"
            title={rider.display_name}
            detail={whereabouts(rider)}
            isDisabled={isOffline || assign.isRunning}
            onPress={() => void assign.run(rider.rider_id)}
          />
        </RowIndexContext>
      ))}
    </Sheet>
  );
}
