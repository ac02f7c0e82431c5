import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductResponse } from '../../api';
import { createStyles, sizes, spacing, tones } from '../../libs/theme';
import { joinLabel } from '../../libs/utils/text';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RatingButton } from './RatingButton';
import {
  formatComparison,
  formatRatingTitle,
  LEVEL_STYLES,
} from './ratingText';

/** Rates the lowest new total, and says so when another condition is cheaper. */
export function ProductRating({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const rating = product.price_rating;

  if (!rating) {
    const hasNewOffer = product.offers.some(
      offer => offer.in_stock && offer.condition === 'new',
    );
    return (
      hasNewOffer && (
        <Text variant="footnote" color="textMuted">
          {t('rating.noHistory')}
        </Text>
      )
    );
  }
  const { icon, tone } = LEVEL_STYLES[rating.level];
  const color = tones[tone].foreground;
  const levelTitle = formatRatingTitle(t, rating);
  const title =
    rating.total_cents === product.lowest_price_cents
      ? levelTitle
      : t('rating.newOnly', { title: levelTitle });
  const comparison = formatComparison(t, rating);
  return (
    <RatingButton
      rating={rating}
      label={joinLabel(title, comparison)}
      style={styles.button}
    >
      <View style={styles.title}>
        <Icon name={icon} size="sm" color={color} />
        <Text
          variant="footnote"
          weight="semibold"
          color={color}
          style={styles.text}
        >
          {title}
        </Text>
        <Icon name="information-outline" size="xs" color="textMuted" />
      </View>
      <Text variant="footnote" color="textMuted">
        {comparison}
      </Text>
    </RatingButton>
  );
}

const useStyles = createStyles(() => ({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
