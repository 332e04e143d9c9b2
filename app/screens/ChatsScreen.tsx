import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../components/EmptyNote';
import { PausedWhileHidden } from '../components/PausedWhileHidden';
import { Pending } from '../components/Pending';
import { ReadingOrderCell } from '../components/ReadingOrderCell';
import { useIsWide } from '../hooks/display/useIsWide';
import { usePalette } from '../hooks/display/usePalette';
import { useNow } from '../hooks/device/useServerTime';
import { useThreadList } from '../hooks/chat/useThreadList';
import { useChatSide } from '../hooks/chat/useTranscript';
import { ThreadPane } from './chat/ThreadPane';
import { ThreadRow } from './chat/ThreadRow';

// A thread that moves to the top must not take the view with it.
const NO_ANCHOR = { disabled: true };

export default function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { surface, border } = usePalette();
  const { threads, load, reload, loadMore } = useThreadList();
  const side = useChatSide();
  const now = useNow(MINUTE_MS);
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const open = useCallback((threadId: string) => (isWide ? setSelectedId(threadId) : navigate('Thread', { threadId })), [isWide, navigate]);

  if (threads.length === 0) {
    if (load === 'loading' || load === 'failed') return <Pending error={load === 'failed'} onRetry={reload} />;
    return (
      <EmptyNote
        icon="forum"
        title={t('chat.noThreads')}
        hint={t(side === 'rider' ? 'chat.noThreadsRiderHint' : 'chat.noThreadsShopHint')}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <View style={[isWide ? styles.beside : styles.fill, { backgroundColor: surface, borderColor: border }]}>
        <PausedWhileHidden isShown={isFocused}>
          <FlashList
            data={threads}
            keyExtractor={thread => thread.id}
            CellRendererComponent={ReadingOrderCell}
            renderItem={({ item }) => <ThreadRow thread={item} now={now} isSelected={isWide && item.id === selectedId} onOpen={open} />}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={NO_ANCHOR}
          />
        </PausedWhileHidden>
      </View>
      {isWide && (
        <View style={[styles.fill, styles.centred]}>
          {selectedId === null ? (
            <EmptyNote icon="forum" title={t('chat.choose')} />
          ) : (
            <ThreadPane key={selectedId} threadId={selectedId} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  beside: { width: '40%', maxWidth: 380, borderRightWidth: StyleSheet.hairlineWidth },
  centred: { justifyContent: 'center' },
});
