import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import {
  getPriceAt,
  isLowCurrent,
  type PriceSeries,
} from '../../libs/utils/priceChart';
import { formatDate } from '../../libs/utils/time';
import { Text } from '../Text';

interface PriceReadoutProps {
  series: PriceSeries;
  selectedTime: number | null;
}

/** The price under the finger, or otherwise the legend of the low marker. */
export function PriceReadout({ series, selectedTime }: PriceReadoutProps) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');

  if (selectedTime !== null) {
    const cents = getPriceAt(series, selectedTime);
    const date = formatDate(selectedTime, series.endTime);
    return (
      <Text variant="footnote" weight="bold">
        {cents === null
          ? t('history.selectionOutOfStock', { date })
          : t('history.selection', { date, price: formatPrice(cents) })}
      </Text>
    );
  }
  return (
    <View style={styles.legend}>
      <View style={styles.marker} />
      <Text variant="footnote" color="textMuted" style={styles.label}>
        {t(isLowCurrent(series) ? 'history.currentLow' : 'history.low', {
          price: formatPrice(series.lowStep.cents),
          date: formatDate(series.lowStep.startTime, series.endTime),
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
  label: { flex: 1 },
}));
