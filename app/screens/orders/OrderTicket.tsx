import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import { isUnseenTooLong } from '@merchant-delivery/domain/delivery-flow';
import { needsRider, repeatAlertsDue } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CountBadge } from '../../components/CountBadge';
import { AppIcon } from '../../components/AppIcon';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useMoney } from '../../hooks/shop/useBusiness';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { useOrderUnread } from '../../hooks/chat/useUnread';
import { itemCountOf, orderStatusLook } from '../../utils/orderStatusLook';
import { size, space } from '../../utils/theme';

export const OrderTicket = memo(function OrderTicket({ order, now }: { order: Order; now: number }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { mutedText, error, primary } = usePalette();
  const formats = useFormats();
  const total = useMoney()(order.total);
  const unread = useOrderUnread(order.id);

  const status = orderStatusLook(order);
  const items = t('orders.itemCount', { count: itemCountOf(order) });
  const contents = order.items.map(item => item.name_snapshot).join(', ');
  const when = order.finished_at ? formats.moment(order.finished_at, now) : formats.duration(now - Date.parse(order.created_at));
  const whenColor = repeatAlertsDue(order, now) > 0 ? error : mutedText;
  const riderName = isOpenAssignment(order.assignment) ? order.assignment?.rider_name : null;
  const riderNeed = needsRider(order) ? t('orders.needsRider') : null;
  const unseen = isUnseenTooLong(order.assignment, now) ? t('delivery.unseen') : null;
  const spoken = [
    t('orders.named', { number: order.number }),
    status.label,
    order.customer_name,
    when,
    items,
    total,
    riderName,
    riderNeed ?? unseen,
  ];
  if (unread > 0) spoken.push(t('orders.unread', { count: unread }));

  return (
    <Panel
      press={{ label: spoken.filter(Boolean).join(', '), onPress: () => navigate('OrderDetail', { orderId: order.id }) }}
      style={styles.ticket}
    >
      <View style={styles.row}>
        <Text variant="titleLarge" style={styles.strong}>{`#${order.number}`}</Text>
        <Text variant="titleMedium" numberOfLines={1} style={styles.grow}>
          {order.customer_name}
        </Text>
        <Text variant="titleMedium" style={styles.strong}>
          {total}
        </Text>
      </View>
      <MutedText numberOfLines={1}>{[items, contents].join(' · ')}</MutedText>
      <View style={styles.row}>
        <View style={[styles.row, styles.pills]}>
          <StatusPill {...status} />
          {riderNeed !== null && <StatusPill tone="warning" label={riderNeed} />}
          {unseen !== null && <StatusPill tone="danger" label={unseen} />}
          {riderName ? (
            <MutedText numberOfLines={1} style={styles.shrink}>
              {riderName}
            </MutedText>
          ) : null}
        </View>
        {unread > 0 && (
          <View style={styles.pair}>
            <AppIcon name="chat" color={primary} size={size.smallIcon} />
            <CountBadge count={unread} />
          </View>
        )}
        <View style={styles.pair}>
          <AppIcon name="schedule" color={whenColor} size={size.smallIcon} />
          <Text variant="labelLarge" style={{ color: whenColor }}>
            {when}
          </Text>
        </View>
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  ticket: { flexGrow: 1, marginHorizontal: space.sm, marginTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pills: { flex: 1, flexWrap: 'wrap' },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  strong: { fontWeight: '700' },
});
