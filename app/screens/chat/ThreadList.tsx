import { searchWordsOf } from '@merchant-delivery/domain/text';
import type { ListedThread } from '@merchant-delivery/domain/threads';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../components/EmptyNote';
import { InlineBanner } from '../../components/InlineBanner';
import { PausedWhileHidden } from '../../components/PausedWhileHidden';
import { Pending } from '../../components/Pending';
import { TOP_DOWN_LIST } from '../../components/topDownList';
import { SearchField } from '../../components/SearchField';
import { SegmentTabs } from '../../components/SegmentTabs';
import { useThreadList } from '../../hooks/chat/useThreadList';
import { useThreadSearch } from '../../hooks/chat/useThreadSearch';
import { useChatSide } from '../../hooks/chat/useTranscript';
import { useNow } from '../../hooks/device/useServerTime';
import { space } from '../../utils/theme';
import { ThreadRow, type ThreadRowProps } from './ThreadRow';

interface ThreadListProps extends Pick<ThreadRowProps, 'onOpen'> {
  isShown: boolean;
  selectedId: string | undefined;
}

type ListProps = ThreadListProps & Pick<ThreadRowProps, 'now'>;

interface RowsProps extends ListProps, Pick<ThreadRowProps, 'searchWords' | 'offersDone'> {
  threads: ListedThread[];
  onEndReached?: () => void;
}

function Rows({ threads, isShown, selectedId, onEndReached, ...row }: RowsProps): ReactElement {
  return (
    <PausedWhileHidden isShown={isShown}>
      <FlashList
        data={threads}
        keyExtractor={thread => thread.id}
        renderItem={({ item }) => <ThreadRow {...row} thread={item} isSelected={item.id === selectedId} />}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        {...TOP_DOWN_LIST}
        keyboardShouldPersistTaps="handled"
      />
    </PausedWhileHidden>
  );
}

function Hits({ typed, ...list }: ListProps & { typed: string }): ReactElement {
  const { t } = useTranslation();
  const { query, items, isPartial, loadMore } = useThreadSearch(typed);
  const searchWords = useMemo(() => searchWordsOf(query), [query]);
  if (items.length === 0 && query !== typed) return <Pending />;
  return (
    <>
      {isPartial && <InlineBanner isFullWidth tone="warning" icon="cloud-off" text={t('chat.searchedOffline')} />}
      {items.length === 0 ? (
        <EmptyNote icon="search-off" title={t('chat.noHits')} hint={t('chat.noHitsHint')} />
      ) : (
        <Rows key={query} {...list} threads={items} searchWords={searchWords} onEndReached={loadMore} />
      )}
    </>
  );
}

/** The latest chats, those that wait for the shop's answer, or what a search finds. */
export function ThreadList(props: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(30 * SECOND_MS);
  const { latest, waiting, load, reload, loadMore } = useThreadList(now);
  const isShop = useChatSide() === 'merchant';
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<'all' | 'waiting'>('all');
  const list = { ...props, now };
  const query = typed.trim();
  const tabs = [
    { value: 'all', label: t('chat.all') },
    { value: 'waiting', label: t('chat.waiting'), count: waiting.length, isUrgent: true },
  ] as const;

  if (latest.length === 0) {
    if (load === 'loading' || load === 'failed') return <Pending error={load === 'failed'} onRetry={reload} />;
    return <EmptyNote icon="forum" title={t('chat.noThreads')} hint={t(isShop ? 'chat.noThreadsShopHint' : 'chat.noThreadsRiderHint')} />;
  }

  function content(): ReactElement {
    if (query !== '') return <Hits {...list} typed={query} />;
    if (tab === 'all') return <Rows key="all" {...list} threads={latest} onEndReached={loadMore} />;
    if (waiting.length > 0) return <Rows key="waiting" {...list} threads={waiting} offersDone />;
    return <EmptyNote icon="task-alt" title={t('chat.nobodyWaiting')} hint={t('chat.nobodyWaitingHint')} />;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('chat.search')} value={typed} onChange={setTyped} />
      </View>
      {isShop && query === '' && <SegmentTabs tabs={tabs} selected={tab} onSelect={setTab} />}
      {content()}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
