import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { useNow } from '../../hooks/device/useServerTime';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { radius, space } from '../../utils/theme';

const minutesAndSeconds = (ms: number): string =>
  `${Math.floor(ms / MINUTE_MS)}:${String(Math.floor((ms % MINUTE_MS) / SECOND_MS)).padStart(2, '0')}`;

/** The running wait since the rider arrived. A `timer` is not read out at every tick, as a banner would be. */
export function DoorWait({ since, hint }: { since: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const { background, foreground: color } = usePalette().tones.info;
  const waited = Math.max(0, useNow(SECOND_MS) - Date.parse(since));

  return (
    <View role="timer" style={[styles.wait, { backgroundColor: background }]}>
      <AppIcon name="timer" color={color} />
      <View style={styles.grow}>
        <Text variant="titleMedium" style={[styles.digits, { color }]}>
          {t('door.waiting', { wait: waited < HOUR_MS ? minutesAndSeconds(waited) : duration(waited) })}
        </Text>
        {hint !== undefined && <Text style={{ color }}>{hint}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  grow: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
