import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import type { TranscriptRow } from '../../stores/transcript';
import { cardShadow, fontSize, radius, space } from '../../utils/theme';
import { FailedActions } from './FailedActions';

export const STATE_ICONS: Record<NonNullable<TranscriptRow['state']>, IconName> = {
  sending: 'schedule',
  failed: 'error-outline',
  sent: 'done',
  read: 'done-all',
};

type MessageRowProps = TranscriptRow & { now: number; startsNew: boolean };

export const MessageRow = memo(function MessageRow(row: MessageRowProps): ReactElement {
  const { id, body, at, state, readAt, errorCode, isMine, senderName, startsDay, startsRun, startsNew, now } = row;
  const { t } = useTranslation();
  const { surface, text, mutedText, primary, accent, tones } = usePalette();
  const formats = useFormats();

  const isOwnSide = state !== null;
  const sender = isMine ? t('chat.you') : (senderName ?? t('chat.formerMember'));
  const background = errorCode ? tones.danger.background : isOwnSide ? tones.info.background : surface;
  const stateColor = errorCode ? tones.danger.foreground : state === 'read' ? tones.info.foreground : mutedText;
  // With its date only if that is not the day it was sent.
  const stateText =
    state === 'read' && readAt ? t('chat.readAt', { time: formats.moment(readAt, at) }) : state && t(`chat.states.${state}`);

  return (
    <View role="listitem" style={[styles.row, startsRun && styles.runStart]}>
      {startsDay && (
        <Text style={[styles.day, { backgroundColor: tones.neutral.background, color: tones.neutral.foreground }]}>
          {formats.day(at, now)}
        </Text>
      )}
      {startsNew && (
        <View style={styles.newLine}>
          <View style={[styles.rule, { backgroundColor: accent }]} />
          <Text style={[styles.label, { color: tones.accent.foreground }]}>{t('chat.newMessages')}</Text>
          <View style={[styles.rule, { backgroundColor: accent }]} />
        </View>
      )}
      <View style={[styles.bubble, isOwnSide ? styles.own : styles.incoming, { backgroundColor: background }]}>
        {(startsRun || startsNew) && (
          <Text numberOfLines={1} style={[styles.label, { color: isOwnSide ? mutedText : primary }]}>
            {sender}
          </Text>
        )}
        <Text selectable style={[styles.body, { color: text }]}>
          {body}
        </Text>
        <View style={styles.foot}>
          <Text style={[styles.small, { color: mutedText }]}>{formats.time(at)}</Text>
          {state && <AppIcon name={STATE_ICONS[state]} color={stateColor} size={fontSize.md} />}
          {state && <Text style={[styles.small, { color: stateColor }]}>{stateText}</Text>}
        </View>
      </View>
      {errorCode && <FailedActions id={id} errorCode={errorCode} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
  runStart: { paddingTop: space.xs },
  day: {
    alignSelf: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    fontSize: fontSize.xs,
    fontWeight: '600',
  },
  newLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  rule: { flex: 1, height: 1 },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    boxShadow: cardShadow,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radius.sm },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: radius.sm },
  label: { fontSize: fontSize.xs, lineHeight: fontSize.md, fontWeight: '700' },
  body: { fontSize: fontSize.md, lineHeight: fontSize.xxl - 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: space.xs },
  small: { fontSize: fontSize.xs, lineHeight: fontSize.lg },
});
