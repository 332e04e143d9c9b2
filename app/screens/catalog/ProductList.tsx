import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GroupHeading } from '../../components/listGroups';
import { PausedWhileHidden } from '../../components/PausedWhileHidden';
import { TOP_DOWN_LIST } from '../../components/topDownList';
import { useWaitingDrafts } from '../../hooks/shop/useCatalog';
import { groupCatalog, type Catalog } from '../../services/catalog/catalogGroups';
import { space } from '../../utils/theme';
import { DraftsPanel } from './DraftsPanel';
import { ProductRow, type ProductRowProps } from './ProductRow';

const COLUMN_MIN_WIDTH = 400;

type Line = { key: string } & ({ heading: string } | { row: Omit<ProductRowProps, 'isDraft'> });

export function ProductList({ catalog, query, empty }: { catalog: Catalog; query: string; empty: ReactElement }): ReactElement {
  const { t, i18n } = useTranslation();
  const { drafts } = useWaitingDrafts();
  const isFocused = useIsFocused();
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / COLUMN_MIN_WIDTH));
  const lines = useMemo(
    () =>
      groupCatalog(catalog, query, i18n.language).flatMap(({ category, products }): Line[] => [
        { key: category?.id ?? 'none', heading: category?.name ?? t('catalog.noCategory') },
        ...products.map((product, index) => ({
          key: product.id,
          // Side by side, each product is a card of its own.
          row: { product, isFirst: columns > 1 || index === 0, isLast: columns > 1 || index === products.length - 1 },
        })),
      ]),
    [catalog, query, i18n.language, t, columns]
  );

  return (
    <PausedWhileHidden isShown={isFocused}>
      <FlashList
        key={columns}
        data={lines}
        numColumns={columns}
        overrideItemLayout={(layout, line) => (layout.span = 'heading' in line ? columns : 1)}
        keyExtractor={line => line.key}
        getItemType={line => ('heading' in line ? 'heading' : 'row')}
        renderItem={({ item }) =>
          'heading' in item ? (
            <GroupHeading title={item.heading} />
          ) : (
            <View style={columns > 1 && styles.cell}>
              <ProductRow {...item.row} isDraft={drafts.some(draft => draft.id === item.key)} />
            </View>
          )
        }
        {...TOP_DOWN_LIST}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListFooterComponent={DraftsPanel}
        ListEmptyComponent={empty}
      />
    </PausedWhileHidden>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  cell: { padding: space.xs },
});
