import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import {
  createStyles,
  fixedHeightFontScale,
  sizes,
  spacing,
} from '../../libs/theme';
import { formatCompactPrice, formatPrice } from '../../libs/utils/money';
import {
  createChartScales,
  getPriceAt,
  type PriceSeries,
} from '../../libs/utils/priceChart';
import { formatDate } from '../../libs/utils/time';
import { Text } from '../Text';
import { PricePlot } from './PricePlot';
import { PriceReadout } from './PriceReadout';

const PLOT_INSET = sizes.chartMarker + sizes.borderThick;

/** A step line with axes. Screen readers get one summary instead. */
export function PriceChart({ series }: { series: PriceSeries }) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');
  const [width, setWidth] = useState(0);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);

  const { startTime, endTime, lowStep } = series;
  const scales = createChartScales(series, width, sizes.chart, PLOT_INSET);
  const currentCents = getPriceAt(series, endTime);
  const dateLabels = [
    formatDate(startTime, endTime),
    formatDate((startTime + endTime) / 2, endTime),
    t('history.today'),
  ];
  const summary = t('history.summary', {
    startDate: formatDate(startTime, endTime),
    low: formatPrice(lowStep.cents),
    lowDate: formatDate(lowStep.startTime, endTime),
    high: formatPrice(series.highCents),
    current:
      currentCents === null ? t('outOfStock') : formatPrice(currentCents),
  });

  const selectTime = (event: GestureResponderEvent) =>
    setSelectedTime(scales.getTime(event.nativeEvent.locationX));
  const clearSelection = () => setSelectedTime(null);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <PriceReadout series={series} selectedTime={selectedTime} />
      <View style={styles.row}>
        <View style={styles.plotColumn}>
          <View
            testID="price-plot"
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTime}
            onResponderMove={selectTime}
            onResponderRelease={clearSelection}
            onResponderTerminate={clearSelection}
            style={styles.plot}
          >
            {width > 0 && (
              <PricePlot
                series={series}
                scales={scales}
                width={width}
                selectedTime={selectedTime}
              />
            )}
          </View>
          <View style={styles.dateAxis}>
            {dateLabels.map((label, index) => (
              <AxisLabel key={index} label={label} />
            ))}
          </View>
        </View>
        <View style={styles.priceAxis}>
          {scales.ticks.map(cents => (
            <AxisLabel key={cents} label={formatCompactPrice(cents)} />
          ))}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ label }: { label: string }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={fixedHeightFontScale}
    >
      {label}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  chart: { gap: spacing.sm, userSelect: 'none' },
  row: { flexDirection: 'row', gap: spacing.sm },
  plotColumn: { flex: 1, gap: spacing.xs },
  // `locationX` is relative to the touched view, so the SVG must not be a target.
  plot: { height: sizes.chart, pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  priceAxis: {
    height: sizes.chart,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
}));
