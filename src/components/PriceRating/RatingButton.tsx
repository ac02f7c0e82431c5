import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceRating } from '../../api';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import {
  formatComparison,
  formatRatingTitle,
  LEVEL_STYLES,
} from './ratingText';

interface RatingButtonProps extends TouchableProps {
  rating: PriceRating;
  label: string;
}

/** Opens the sheet that explains `rating`. */
export function RatingButton({ rating, label, ...props }: RatingButtonProps) {
  const { t } = useTranslation('insights');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        accessibilityHint={t('rating.hint')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('rating.sheet.title')}
        onClose={() => setIsOpen(false)}
      >
        <RatingExplanation rating={rating} />
      </BottomSheet>
    </>
  );
}

function RatingExplanation({ rating }: { rating: PriceRating }) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const days = rating.history_day_count;
  const figures = [
    [t('rating.sheet.total'), formatPrice(rating.total_cents)],
    [
      t(rating.tentative ? 'rating.tentative.median' : 'rating.sheet.usual'),
      formatPrice(rating.median_total_cents),
    ],
    [t('rating.sheet.low'), formatPrice(rating.low_total_cents)],
    [t('rating.sheet.days'), t('rating.sheet.dayCount', { days })],
  ];
  return (
    <>
      <Banner
        {...LEVEL_STYLES[rating.level]}
        title={formatRatingTitle(t, rating)}
        message={formatComparison(t, rating)}
      />
      {rating.tentative && <Text>{t('rating.tentative.note')}</Text>}
      <View>
        {figures.map(([name, value]) => (
          <View key={name} accessible style={styles.figure}>
            <Text color="textMuted">{name}</Text>
            <Text weight="semibold">{value}</Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="textMuted">
        {t('rating.sheet.method')}
      </Text>
      <Text variant="footnote" color="textMuted">
        {t('rating.sheet.levels')}
      </Text>
    </>
  );
}

const useStyles = createStyles(colors => ({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
}));
