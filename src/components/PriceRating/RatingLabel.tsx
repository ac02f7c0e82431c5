import { useTranslation } from 'react-i18next';

import type { PriceRating } from '../../api';
import { tones } from '../../libs/theme';
import { Text } from '../Text';
import { LEVEL_STYLES } from './ratingText';

/** The short text of cards and rows. A usual price has none. */
export function useRatingLabel(
  rating: PriceRating | null | undefined,
): string | undefined {
  const { t } = useTranslation('insights');
  if (!rating || rating.level === 'usual') {
    return undefined;
  }
  return rating.tentative
    ? t(`rating.tentative.labels.${rating.level}`)
    : t(`rating.labels.${rating.level}`, { days: rating.history_day_count });
}

export function RatingLabel({ rating }: { rating?: PriceRating | null }) {
  const label = useRatingLabel(rating);
  if (!rating || !label) {
    return null;
  }
  const { foreground } = tones[LEVEL_STYLES[rating.level].tone];
  return (
    <Text variant="footnote" weight="semibold" color={foreground}>
      {label}
    </Text>
  );
}
