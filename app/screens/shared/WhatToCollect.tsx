import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { usePalette } from '../../hooks/display/usePalette';
import { useMoney } from '../../hooks/shop/useBusiness';
import { radius, space } from '../../utils/theme';

const ICONS = { cash: 'payments', card: 'credit-card', paid: 'check-circle' } as const;

/** What to collect at the door, large enough to read on a handlebar. Nothing where the payment is not stated. */
export function WhatToCollect({ order: { payment, total, finished_at } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const { tones } = usePalette();
  if (payment === null) return null;
  if (finished_at !== null) return <Text variant="bodyMedium">{t('amend.payment', { payment: t(`payment.kinds.${payment}`) })}</Text>;

  const { background, foreground } = payment === 'paid' ? tones.success : tones.warning;
  return (
    <View role="status" style={[styles.line, { backgroundColor: background }]}>
      <AppIcon name={ICONS[payment]} color={foreground} />
      <Text variant="titleMedium" style={[styles.text, { color: foreground }]}>
        {t(`payment.collect.${payment}`, { total: money(total) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  text: { flex: 1, fontWeight: '700' },
});
