import { isReadOnly, type Thread } from '@merchant-delivery/domain/threads';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CountBadge } from '../../components/CountBadge';
import { AppIcon } from '../../components/AppIcon';
import { Tappable } from '../../components/taps/Tappable';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { useUnsent } from '../../hooks/chat/useThreadList';
import { useChatSide } from '../../hooks/chat/useTranscript';
import { isRead } from '../../stores/messageLog';
import { daysFrom } from '../../utils/formats';
import { fontSize, space } from '../../utils/theme';
import { threadTitle } from '../../utils/threadTitle';
import { STATE_ICONS } from './MessageRow';
import { PeerMark, peerOf } from './PeerMark';

interface ThreadRowProps {
  thread: Thread;
  now: number;
  isSelected: boolean;
  onOpen: (threadId: string) => void;
}

export const ThreadRow = memo(function ThreadRow({ thread, now, isSelected, onOpen }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { surface, border, text, mutedText, error, primary, tones } = usePalette();
  const formats = useFormats();
  const side = useChatSide();
  const { failed, draft } = useUnsent(thread.id);

  const { last_message: last, unread } = thread;
  const peer = peerOf(thread, side);
  const isClosed = isReadOnly(thread.read_only_at, now);
  const subject = `${t('orders.named', { number: thread.order_number })} · ${t(`chat.peers.${peer}`)}`;
  const when = last && (daysFrom(now, last.sent_at) === 0 ? formats.time(last.sent_at) : formats.day(last.sent_at, now));
  // A failed message comes first, and news before the user's own draft.
  const unsent = failed ?? (unread > 0 || isSelected || isClosed ? undefined : draft);
  const unsentLabel = unsent && t(failed ? 'chat.states.failed' : 'chat.draft');
  const state = !unsent && last?.sender_side === side ? (isRead(last, thread, side) ? 'read' : 'sent') : null;
  const preview = (unsent ?? last?.body ?? '').replace(/\s+/g, ' ');
  const spoken = [threadTitle(thread), subject, unsentLabel, preview, state && t(`chat.states.${state}`), when];
  if (unread > 0) spoken.push(t('orders.unread', { count: unread }));

  return (
    <Tappable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={isSelected}
      onPress={() => onOpen(thread.id)}
      style={[styles.item, { backgroundColor: isSelected ? tones.neutral.background : surface, borderColor: border }]}
    >
      <View style={styles.row}>
        <PeerMark peer={peer} />
        <View style={styles.grow}>
          <View style={styles.line}>
            <Text variant="titleMedium" numberOfLines={1} style={[styles.grow, unread > 0 && styles.strong]}>
              {threadTitle(thread)}
            </Text>
            <Text variant="labelMedium" style={{ color: unread > 0 ? tones.accent.foreground : mutedText }}>
              {when}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="bodySmall" numberOfLines={1} style={{ color: mutedText }}>
              {subject}
            </Text>
            {isClosed && <AppIcon name="lock-outline" color={mutedText} size={fontSize.sm} />}
          </View>
          <View style={styles.line}>
            {state && <AppIcon name={STATE_ICONS[state]} color={state === 'read' ? primary : mutedText} size={fontSize.md} />}
            {unsentLabel ? <Text variant="labelLarge" style={{ color: error }}>{`${unsentLabel}:`}</Text> : null}
            <Text variant="bodyMedium" numberOfLines={1} style={[styles.grow, { color: unread > 0 ? text : mutedText }]}>
              {preview}
            </Text>
            <CountBadge count={unread} />
          </View>
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.md, paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  strong: { fontWeight: '700' },
});
