import type { Note } from '@merchant-delivery/domain/notes';
import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { MessageText } from '../../components/MessageText';
import { useIsInFront, useIsOffline } from '../../hooks/device/useConnection';
import { useFormats } from '../../hooks/display/useFormats';
import { useIsUnderOverlay } from '../../hooks/display/useOverlays';
import { usePalette } from '../../hooks/display/usePalette';
import { useMarkNotesSeen } from '../../hooks/orders/useNotes';
import type { Job } from '../../stores/riderStore';
import { radius, size, space } from '../../utils/theme';
import { useWhenInView } from './useWhenInView';

function PinnedNote({ note, onInView }: { note: Note; onInView?: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { accent, tones } = usePalette();
  const { background, foreground } = tones.accent;
  const frame = useRef<View>(null);
  useWhenInView(frame, onInView);

  return (
    <View ref={frame} role="status" style={[styles.note, { backgroundColor: background, borderColor: accent }]}>
      <View style={styles.heading}>
        <AppIcon name="push-pin" color={foreground} size={size.smallIcon} />
        <Text variant="labelLarge" style={[styles.label, { color: foreground }]}>
          {t('notes.fromShop', { time: time(note.created_at) })}
        </Text>
      </View>
      <MessageText body={note.body} />
    </View>
  );
}

/** The shop's notes for the open job. The shop is told once the rider has had each of them on screen. */
export function RiderNotes({ job }: { job: Job }): ReactElement {
  const markSeen = useMarkNotesSeen(job.id);
  const [isFocused, isInFront, isUnderOverlay, isOffline] = [useIsFocused(), useIsInFront(), useIsUnderOverlay(), useIsOffline()];
  const canMark = isFocused && isInFront && !isUnderOverlay && !isOffline;
  const { notes } = job.order;
  // The mark covers the notes before it too, so they take turns.
  const next = notes.find(note => note.seen_at === null);
  return (
    <>
      {notes.map(note => (
        <PinnedNote key={note.id} note={note} onInView={canMark && note === next ? () => markSeen(note.id) : undefined} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs, padding: space.md, borderLeftWidth: space.xs, borderRadius: radius.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});
