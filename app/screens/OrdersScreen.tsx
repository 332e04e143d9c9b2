import { BOARD_TABS, type BoardTab } from '@merchant-delivery/domain/order-flow';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MutedText } from '../components/MutedText';
import { PausedWhileHidden } from '../components/PausedWhileHidden';
import { ReadingOrderCell } from '../components/ReadingOrderCell';
import { SearchField } from '../components/SearchField';
import { SegmentTabs } from '../components/SegmentTabs';
import { useOrderBoard } from '../hooks/orders/useOrderBoard';
import { useNow } from '../hooks/device/useServerTime';
import { space } from '../utils/theme';
import { DraftsBanner } from './catalog/DraftsBanner';
import { ClosedBanner } from './orders/ClosedBanner';
import { EmptyBoard } from './orders/EmptyBoard';
import { OrderTicket } from './orders/OrderTicket';
import { SetupChecklist } from './orders/SetupChecklist';
import { AlertBanners } from './shell/AlertBanners';

const TICKET_MIN_WIDTH = 380;
const NO_ANCHOR = { disabled: true };

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<BoardTab>('new');
  const [query, setQuery] = useState('');
  const board = useOrderBoard(tab, query);
  const now = useNow(10 * SECOND_MS);
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / TICKET_MIN_WIDTH));
  const isFocused = useIsFocused();

  const tabs = BOARD_TABS.map(value => ({
    value,
    label: t(`orders.tabs.${value}`),
    count: value === 'done' ? undefined : board.counts[value],
    isUrgent: value === 'new',
  }));

  return (
    <View style={styles.screen}>
      <SegmentTabs tabs={tabs} selected={tab} onSelect={setTab} />
      <ClosedBanner />
      <AlertBanners />
      {tab === 'done' && (
        <View style={styles.search}>
          <SearchField label={t('orders.search')} value={query} onChange={setQuery} />
          {board.isSearchLocal && <MutedText>{t('orders.searchedOffline')}</MutedText>}
        </View>
      )}
      <PausedWhileHidden isShown={isFocused}>
        <FlashList
          key={`${tab} ${columns}`}
          data={board.orders}
          numColumns={columns}
          keyExtractor={order => order.id}
          CellRendererComponent={ReadingOrderCell}
          renderItem={({ item }) => <OrderTicket order={item} now={now} />}
          onEndReached={board.loadMore}
          maintainVisibleContentPosition={NO_ANCHOR}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={<EmptyBoard tab={tab} board={board} />}
          ListFooterComponent={tab === 'new' ? SetupChecklist : null}
        />
      </PausedWhileHidden>
      <DraftsBanner isFullWidth />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
  list: { padding: space.sm },
});
