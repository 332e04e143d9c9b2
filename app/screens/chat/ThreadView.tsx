import type { Order } from '@merchant-delivery/domain/orders';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyNote } from '../../components/EmptyNote';
import { AboveKeyboard } from '../../components/keyboard/keyboardViews';
import { Pending } from '../../components/Pending';
import { usePalette } from '../../hooks/display/usePalette';
import { useTranscript, type Transcript } from '../../hooks/chat/useTranscript';
import { threadTitle } from '../../utils/threadTitle';
import { ArrivalAnnouncement } from './ArrivalAnnouncement';
import { MessageList } from './MessageList';
import { ThreadFoot } from './ThreadFoot';

const WIDEST = 960;

interface ThreadViewProps {
  threadId: string;
  /** False while another screen covers it. */
  isShown: boolean;
  order: Order | undefined;
  shopPhone?: string;
}

function Messages({ thread, rows, error, retry, ...list }: Transcript & { isShown: boolean }): ReactElement {
  const { t } = useTranslation();
  if (thread && rows?.length) return <MessageList thread={thread} rows={rows} {...list} />;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
      {thread?.last_seq === 0 ? (
        <EmptyNote icon="chat-bubble-outline" title={t('chat.noMessages')} hint={t('chat.noMessagesHint', { name: threadTitle(thread) })} />
      ) : (
        <Pending error={error} onRetry={retry} />
      )}
    </ScrollView>
  );
}

/** A thread for any of its sides. It reaches the foot of the screen, and needs no navigator. Give each thread its own `key`. */
export function ThreadView({ threadId, isShown, order, shopPhone }: ThreadViewProps): ReactElement {
  const { background, surface, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const transcript = useTranscript(threadId, isShown);
  const frame = useRef<View>(null);
  // The keyboard's view knows only its place in its parent, and what stands above that changes with the offline banner.
  const [top, setTop] = useState(0);

  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY))}
      style={[styles.fill, { backgroundColor: background }]}
    >
      <AboveKeyboard behavior="padding" keyboardVerticalOffset={top - bottom} style={styles.fill}>
        <View style={[styles.fill, styles.column]}>
          <Messages {...transcript} isShown={isShown} />
        </View>
        {transcript.thread && (
          <View style={[styles.foot, { backgroundColor: surface, borderColor: border, paddingBottom: bottom }]}>
            <View style={styles.column}>
              <ThreadFoot thread={transcript.thread} order={order} shopPhone={shopPhone} />
            </View>
          </View>
        )}
      </AboveKeyboard>
      {isShown && transcript.thread && <ArrivalAnnouncement rows={transcript.rows} lastSeq={transcript.thread.last_seq} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  centred: { flexGrow: 1, justifyContent: 'center' },
  foot: { borderTopWidth: StyleSheet.hairlineWidth },
});
