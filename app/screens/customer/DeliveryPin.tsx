import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../../hooks/display/usePalette';
import { radius, space } from '../../utils/theme';

/** Large enough to show a rider at arm's length. */
export function DeliveryPin({ pin }: { pin: string }): ReactElement {
  const { t } = useTranslation();
  const { background, foreground: color } = usePalette().tones.info;
  return (
    <View role="group" aria-label={t('pin.yours')} style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.grow}>
        <Text variant="titleMedium" style={{ color }}>
          {t('pin.yours')}
        </Text>
        <Text style={{ color }}>{t('pin.yoursHint')}</Text>
      </View>
      <Text variant="displaySmall" style={[styles.digits, { color }]}>
        {pin}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  grow: { flex: 1 },
  digits: { fontWeight: '700', letterSpacing: space.xs },
});
