import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceRating } from '../../api';
import { formatPrice } from '../../libs/utils/money';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { FactRow } from '../FactRow';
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
  const { t } = useTranslation('insights');
  return (
    <>
      <Banner
        {...LEVEL_STYLES[rating.level]}
        title={formatRatingTitle(t, rating)}
        message={formatComparison(t, rating)}
      />
      {rating.tentative && <Text>{t('rating.tentative.note')}</Text>}
      <View>
        <FactRow
          label={t('rating.sheet.total')}
          value={formatPrice(rating.total_cents)}
        />
        <FactRow
          label={t(
            rating.tentative ? 'rating.tentative.median' : 'rating.sheet.usual',
          )}
          value={formatPrice(rating.median_total_cents)}
        />
        <FactRow
          label={t('rating.sheet.low')}
          value={formatPrice(rating.low_total_cents)}
        />
        <FactRow
          label={t('rating.sheet.days')}
          value={t('rating.sheet.dayCount', { days: rating.history_day_count })}
        />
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
