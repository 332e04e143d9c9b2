import type { Thread } from '@merchant-delivery/domain/threads';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { MutedText } from '../../components/MutedText';
import { PausedWhileHidden } from '../../components/PausedWhileHidden';
import { ReadingOrderCell } from '../../components/ReadingOrderCell';
import { useIsInFront, useIsOffline } from '../../hooks/device/useConnection';
import { useNow } from '../../hooks/device/useServerTime';
import type { Transcript } from '../../hooks/chat/useTranscript';
import type { TranscriptRow } from '../../stores/transcript';
import { size, space } from '../../utils/theme';
import { MessageRow } from './MessageRow';
import { useOlderMessages } from './useOlderMessages';
import { useScrollFollower } from './useScrollFollower';

const FROM_BOTTOM = { startRenderingFromBottom: true };
const keyOf = (row: TranscriptRow): string => row.id;

interface MessageListProps extends Pick<Transcript, 'hasOlder' | 'loadOlder' | 'see'> {
  thread: Thread;
  rows: TranscriptRow[];
  isShown: boolean;
}

/** The "new messages" line stays while they are read. It moves to what arrives unwatched, and goes with the user's reply. */
function useNewLine(firstUnreadId: string | undefined, isWatched: boolean, isReplying: boolean): string | undefined {
  const [line, setLine] = useState({ id: firstUnreadId, hadUnread: firstUnreadId !== undefined });
  const hasUnread = firstUnreadId !== undefined;
  if (isReplying && line.id) setLine({ ...line, id: undefined });
  else if (hasUnread !== line.hadUnread) setLine({ id: hasUnread && !isWatched ? firstUnreadId : line.id, hadUnread: hasUnread });
  return line.id;
}

export function MessageList({ thread, rows, isShown, hasOlder, loadOlder, see }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const isOffline = useIsOffline();
  const isInFront = useIsInFront();
  const { listRef, listProps, isAtEnd, jump } = useScrollFollower(rows, thread.read_seq, see);
  const olderProps = useOlderMessages(listRef, loadOlder);
  const firstUnread = rows.findIndex(row => row.state === null && (row.seq ?? 0) > thread.read_seq);
  const [opensAt] = useState(firstUnread < 0 ? undefined : firstUnread);
  const newLineId = useNewLine(
    rows[firstUnread]?.id,
    isShown && isInFront && isAtEnd && thread.unread <= 1,
    rows.at(-1)?.state === 'sending'
  );
  const olderNote = isOffline ? t('chat.olderOffline') : t('chat.loadingOlder');

  return (
    <View style={styles.fill}>
      <PausedWhileHidden isShown={isShown}>
        <FlashList
          ref={listRef}
          {...listProps}
          {...olderProps}
          role="list"
          aria-label={t('chat.messages')}
          tabIndex={0}
          data={rows}
          keyExtractor={keyOf}
          CellRendererComponent={ReadingOrderCell}
          renderItem={({ item }) => <MessageRow {...item} now={now} startsNew={item.id === newLineId} />}
          initialScrollIndex={opensAt}
          maintainVisibleContentPosition={FROM_BOTTOM}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <View role="listitem" style={styles.top}>
              {hasOlder && <MutedText variant="bodySmall">{olderNote}</MutedText>}
            </View>
          }
        />
      </PausedWhileHidden>
      {!isAtEnd && (
        <View style={styles.jump}>
          {thread.unread > 0 ? (
            <ActionButton kind="filled" icon="arrow-downward" label={t('chat.newCount', { count: thread.unread })} onPress={jump} />
          ) : (
            <IconAction isFilled icon="arrow-downward" label={t('chat.toLatest')} onPress={jump} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Of one height with or without its text, so that nothing moves when the oldest page arrives.
  top: { height: size.icon, alignItems: 'center', justifyContent: 'flex-end' },
  jump: { position: 'absolute', right: space.md, bottom: space.sm },
});
