import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EmptyNote } from '../../components/EmptyNote';
import { usePalette } from '../../hooks/display/usePalette';
import { useOrderNumber } from '../../hooks/orders/useOrder';
import { size, space } from '../../utils/theme';
import { LazyOrderPane } from '../order-detail/LazyOrderPane';

/** The column beside the board. It keeps its place while empty, so that opening an order moves no card. */
export function OrderBeside({ orderId }: { orderId?: string }): ReactElement {
  const { t } = useTranslation();
  const { surface, border } = usePalette();
  const number = useOrderNumber(orderId ?? '');
  return (
    <View style={[styles.column, { borderColor: border }]}>
      {number !== undefined && (
        <View style={[styles.heading, { backgroundColor: surface, borderColor: border }]}>
          <Text variant="titleMedium" role="heading" aria-level={2}>
            {t('orders.named', { number })}
          </Text>
        </View>
      )}
      {orderId ? <LazyOrderPane key={orderId} orderId={orderId} /> : <EmptyNote icon="touch-app" title={t('board.choose')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: size.dialog, borderLeftWidth: StyleSheet.hairlineWidth },
  heading: { height: size.touch + 1, justifyContent: 'center', paddingHorizontal: space.md, borderBottomWidth: StyleSheet.hairlineWidth },
});
