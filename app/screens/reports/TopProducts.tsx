import type { Report } from '@merchant-delivery/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useMoney } from '../../hooks/shop/useBusiness';
import { usePalette } from '../../hooks/display/usePalette';
import { space } from '../../utils/theme';

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  const { border, text, mutedText } = usePalette();
  return (
    <View role="row" style={[styles.row, { borderColor: border }]}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'labelMedium' : 'bodyMedium'}
          style={[[styles.name, styles.sold, styles.revenue][column], { color: isHeader ? mutedText : text }]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function TopProducts({ products }: { products: Report['top_products'] }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <Panel title={t('reports.topProducts')}>
      {products.length === 0 ? (
        <MutedText>{t('reports.nothingDelivered')}</MutedText>
      ) : (
        <View role="table" aria-label={t('reports.topProducts')}>
          <TableRow isHeader cells={[t('screens.ProductEditor'), t('reports.sold'), t('reports.productValue')]} />
          {products.map(({ product_id, name, qty, revenue }) => (
            <TableRow key={product_id} cells={[name, String(qty), money(revenue)]} />
          ))}
        </View>
      )}
      {products.length > 0 && <MutedText variant="bodySmall">{t('reports.productValueHint')}</MutedText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  name: { flex: 4 },
  sold: { flex: 2, textAlign: 'right' },
  revenue: { flex: 3, textAlign: 'right' },
});
