import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconAction } from '../../components/IconAction';
import { useWaitingOrders } from '../../hooks/orders/useWaitingOrders';
import { size, space } from '../../utils/theme';

/** Shows new orders on the screens that cover the tab bar and its badge. */
export function NextOrderButton({ shownOrderId }: { shownOrderId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const waiting = useWaitingOrders().filter(id => id !== shownOrderId);
  if (waiting.length === 0) return null;

  // From order to order, Back still leads to the board. Any other screen may hold unsaved input, and is kept.
  const open = shownOrderId === undefined ? StackActions.push : StackActions.replace;
  return (
    <View style={styles.row}>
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
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  // Over the button's padding, but not over its icon.
  badge: { marginTop: space.xs, marginLeft: -(size.touch - size.icon) / 2, pointerEvents: 'none' },
});
