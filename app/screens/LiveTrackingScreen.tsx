import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../components/EmptyNote';
import { Pending } from '../components/Pending';
import { useOrder } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/types';
import { orderStanding } from '../utils/orderStanding';
import { RiderMap } from './delivery/RiderMap';

export default function LiveTrackingScreen({ route, navigation }: ScreenProps<'LiveTracking'>): ReactElement {
  const { t } = useTranslation();
  const { order, failure, retry } = useOrder(route.params.orderId);

  if (!order) return <Pending failure={failure} onRetry={retry} />;
  const { assignment } = order;
  if (assignment && isOpenAssignment(assignment)) return <RiderMap key={assignment.id} order={order} assignment={assignment} />;
  return (
    <EmptyNote
      icon={order.status === 'delivered' ? 'check-circle' : 'location-off'}
      title={order.finished_at === null ? t('tracking.noRider') : orderStanding(order).label}
      hint={t('errors.no_open_assignment')}
      action={{ label: t('tracking.showOrder'), onPress: () => navigation.popTo('OrderDetail', route.params) }}
    />
  );
}
