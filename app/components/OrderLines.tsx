import { amountOf, centsOf, lineCents } from '@merchant-delivery/domain/money';
import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useFormats } from '../hooks/display/useFormats';
import { usePalette } from '../hooks/display/usePalette';
import { space } from '../utils/theme';
import { MutedText } from './MutedText';

/** What was ordered, and how it adds up. */
export function OrderLines({ order, currency }: { order: Order; currency?: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const noteColor = { color: usePalette().tones.accent.foreground };
  const sums = [
    [t('orders.subtotal'), money(order.subtotal, currency)],
    [t('orders.discount'), `${centsOf(order.discount) > 0 ? '−' : ''}${money(order.discount, currency)}`],
    [t('orders.fee'), money(order.fee, currency)],
  ] as const;

  return (
    <>
      {order.items.map(item => (
        <View key={item.id} style={styles.line}>
          <Text variant="titleMedium" style={styles.qty}>{`${item.qty}×`}</Text>
          <View style={styles.grow}>
            <Text variant="bodyLarge">{item.name_snapshot}</Text>
            {item.options.length > 0 && <MutedText>{item.options.join(' · ')}</MutedText>}
            {item.note !== null && (
              <Text variant="titleSmall" style={noteColor}>
                {item.note}
              </Text>
            )}
          </View>
          <Text variant="bodyLarge">{money(amountOf(lineCents(item)), currency)}</Text>
        </View>
      ))}
      <Divider />
      {sums.map(([label, amount]) => (
        <View key={label} style={styles.line}>
          <MutedText style={styles.grow}>{label}</MutedText>
          <MutedText>{amount}</MutedText>
        </View>
      ))}
      <View style={styles.line}>
        <Text variant="titleMedium" style={styles.grow}>
          {t('orders.total')}
        </Text>
        <Text variant="titleMedium">{money(order.total, currency)}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  qty: { minWidth: space.xl },
  grow: { flex: 1 },
});
