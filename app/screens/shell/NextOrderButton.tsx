import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconAction } from '../../components/IconAction';
import { useWaitingOrders } from '../../hooks/orders/useWaitingOrders';

/** Shows new orders on the screens that cover the tab bar and its badge. */
export function NextOrderButton({ shownOrderId }: { shownOrderId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const waiting = useWaitingOrders().filter(id => id !== shownOrderId);
  if (waiting.length === 0) return null;

  // From order to order, Back still leads to the board. Any other screen may hold unsaved input, and is kept.
  const open = shownOrderId === undefined ? StackActions.push : StackActions.replace;
  return (
    <View>
      <IconAction
        icon="notifications-active"
        label={t('orders.openNext', { waiting: waiting.length })}
        onPress={() => dispatch(open('OrderDetail', { orderId: waiting[0] }))}
      />
      <View style={styles.badge}>
        <CountBadge count={waiting.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
