import type { Report } from '@merchant-delivery/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { fontSize, space } from '../../utils/theme';
import { noonOf } from '../../utils/wallClock';

const HEIGHT = 160;
const SECTIONS = 4;
const AXIS_WIDTH = 36;
const MOST_DAYS_WITH_DOTS = 31;

export function OrdersChart({ days }: { days: Report['per_day'] }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { brand, border, mutedText } = usePalette();
  const [width, setWidth] = useState(0);
  const peak = Math.max(...days.map(day => day.orders));
  const peakDates = days.filter(day => day.orders === peak).map(day => formats.date(noonOf(day.date)));
  const ends = days.filter((_day, index) => index === 0 || index === days.length - 1);
  const plotWidth = width - AXIS_WIDTH;

  return (
    <Panel title={t('reports.perDay')}>
      <View
        role="img"
        tabIndex={0}
        aria-label={t('reports.busiestDay', { date: peakDates[0], orders: peak })}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <LineChart
            data={days.map(day => ({ value: day.orders }))}
            height={HEIGHT}
            width={plotWidth}
            disableScroll
            initialSpacing={days.length === 1 ? plotWidth / 2 : space.sm}
            endSpacing={0}
            spacing={(plotWidth - 2 * space.sm) / Math.max(1, days.length - 1)}
            // Whole numbers on the axis: there is no half of an order.
            maxValue={Math.ceil(peak / SECTIONS) * SECTIONS}
            noOfSections={SECTIONS}
            showFractionalValues={false}
            color={brand}
            dataPointsColor={brand}
            hideDataPoints={days.length > MOST_DAYS_WITH_DOTS}
            rulesType="solid"
            rulesColor={border}
            xAxisColor={border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={[styles.axis, { color: mutedText }]}
          />
        )}
      </View>
      <View style={[styles.dates, days.length === 1 && styles.alone]}>
        {ends.map(({ date }) => (
          <MutedText key={date} variant="bodySmall">
            {formats.date(noonOf(date))}
          </MutedText>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT + space.lg, overflow: 'hidden' },
  axis: { fontSize: fontSize.xs },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
  alone: { justifyContent: 'center' },
});
