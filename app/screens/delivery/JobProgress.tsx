import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../components/MutedText';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import type { Job } from '../../stores/riderStore';
import { radius, space } from '../../utils/theme';

/** The three steps of a delivery. Those that are done show their time. */
export function JobProgress({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { brand, border } = usePalette();
  const steps = [
    [t('rider.steps.assigned'), job.assigned_at],
    [t('rider.steps.pickedUp'), job.picked_up_at],
    [t('rider.steps.delivered'), job.delivered_at],
  ] as const;

  return (
    <View role="list" style={styles.steps}>
      {steps.map(([label, at]) => {
        const Label = at === null ? MutedText : Text;
        return (
          <View key={label} role="listitem" style={styles.step}>
            <View style={[styles.bar, { backgroundColor: at === null ? border : brand }]} />
            <Label variant="labelMedium">{label}</Label>
            {at !== null && <MutedText variant="bodySmall">{time(at)}</MutedText>}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1 },
  bar: { height: space.xs, borderRadius: radius.pill, marginBottom: space.xs },
});
