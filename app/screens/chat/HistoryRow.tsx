import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useChatSide } from '../../hooks/chat/useTranscript';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import type { LineRow } from '../../stores/transcript';
import { describeEntry } from '../../utils/historyWords';
import { fontSize, space } from '../../utils/theme';
import { DayLabel } from './DayLabel';

/** A step of the order, as a quiet line between the bubbles. */
export const HistoryRow = memo(function HistoryRow({ entry, at, startsDay, now }: LineRow & { now: number }): ReactElement {
  const { t } = useTranslation();
  const { mutedText } = usePalette();
  const formats = useFormats();
  const { title, details } = describeEntry(entry, useChatSide());
  // In a chat, the time to expect says more than the minutes that were promised.
  const minutes = entry.kind === 'accepted' ? entry.data.prep_minutes : null;
  const shownDetails = minutes === null ? details : [t('orders.dueAt', { time: formats.moment(at + minutes * MINUTE_MS, at) })];

  return (
    <View role="listitem" style={styles.row}>
      {startsDay && <DayLabel at={at} now={now} />}
      <Text style={[styles.text, { color: mutedText }]}>
        <Text style={styles.title}>{title}</Text>
        {` · ${formats.time(at)}`}
      </Text>
      {shownDetails.length > 0 && <Text style={[styles.text, { color: mutedText }]}>{shownDetails.join(' · ')}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.sm },
  text: { fontSize: fontSize.xs, lineHeight: fontSize.lg, textAlign: 'center' },
  title: { fontWeight: '600' },
});
