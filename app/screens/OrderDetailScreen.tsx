import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../hooks/display/useIsWide';
import { useOrderNumber } from '../hooks/orders/useOrder';
import type { ScreenProps } from '../navigation/types';
import { LazyOrderPane } from './order-detail/LazyOrderPane';

export default function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const number = useOrderNumber(orderId);

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t('orders.named', { number }) });
  }, [navigation, number, t]);

  return <LazyOrderPane orderId={orderId} hasTwoColumns={useIsWide()} />;
}
