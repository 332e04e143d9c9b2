import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../components/EmptyNote';
import { Pending } from '../components/Pending';
import { useOrder } from '../hooks/orders/useOrder';
import type { ScreenProps } from '../navigation/types';
import { orderStatusLook } from '../utils/orderStatusLook';
import { RiderMap } from './delivery/RiderMap';

export default function LiveTrackingScreen({ route, navigation }: ScreenProps<'LiveTracking'>): ReactElement {
  const { t } = useTranslation();
  const { order, error, retry } = useOrder(route.params.orderId);

  if (!order) return <Pending error={error} onRetry={retry} />;
  const { assignment } = order;
  if (assignment && isOpenAssignment(assignment)) return <RiderMap key={assignment.id} order={order} assignment={assignment} />;
  return (
    <EmptyNote
      icon={order.status === 'delivered' ? 'check-circle' : 'location-off'}
      title={order.finished_at === null ? t('tracking.noRider') : orderStatusLook(order).label}
      hint={t('errors.no_open_assignment')}
      action={{ label: t('tracking.showOrder'), onPress: () => navigation.popTo('OrderDetail', route.params) }}
    />
  );
}
