import { MINUTE_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { useNow } from '../../hooks/device/useServerTime';
import { endOf, type Job } from '../../stores/riderStore';
import { confirmerText, handoverLines } from '../../utils/deliveryWords';
import { radius, space } from '../../utils/theme';

/** The time that the server recorded. */
export function DeliveredNote({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { background, foreground } = usePalette().tones.success;
  const time = useFormats().moment(endOf(job), useNow(MINUTE_MS));
  return (
    <View role="status" style={[styles.note, { backgroundColor: background }]}>
      <AppIcon name="check-circle" color={foreground} size={space.xxl} />
      <Text variant="headlineSmall" style={[styles.centred, { color: foreground }]}>
        {t('delivery.deliveredAt', { time })}
      </Text>
      {[confirmerText(job), ...handoverLines(job)].map(line => (
        <Text key={line} variant="bodyMedium" style={[styles.centred, { color: foreground }]}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radius.lg },
  centred: { textAlign: 'center' },
});
