import type { TFunction } from 'i18next';

import type { PriceRating, RatingLevel } from '../../api';
import type { Tone } from '../../libs/theme';
import { formatCompactPrice } from '../../libs/utils/money';
import type { IconName } from '../Icon';

const PERIOD_DAY_COUNT = 90;

export const LEVEL_STYLES: Record<RatingLevel, { icon: IconName; tone: Tone }> =
  {
    lowest: { icon: 'trending-down', tone: 'success' },
    good: { icon: 'trending-down', tone: 'success' },
    usual: { icon: 'trending-neutral', tone: 'neutral' },
    high: { icon: 'trending-up', tone: 'danger' },
  };

/** "Lowest price in 90 days". A shorter history can have gaps, so its title says "tracked". */
export function formatRatingTitle(
  t: TFunction<'insights'>,
  rating: PriceRating,
): string {
  const { level, history_day_count: days } = rating;
  if (rating.tentative) {
    return t(`rating.tentative.titles.${level}`);
  }
  return level === 'lowest' && days < PERIOD_DAY_COUNT
    ? t('rating.lowestTracked', { days })
    : t(`rating.titles.${level}`, { days });
}

/** "$60 below its usual $179". A tentative rating does not call its median usual. */
export function formatComparison(
  t: TFunction<'insights'>,
  rating: PriceRating,
): string {
  const { total_cents: totalCents, median_total_cents: usualCents } = rating;
  const keyPrefix = rating.tentative ? 'rating.tentative' : 'rating';
  if (totalCents === usualCents) {
    return t(`${keyPrefix}.equal`);
  }
  return t(`${keyPrefix}.${totalCents < usualCents ? 'below' : 'above'}`, {
    difference: formatCompactPrice(Math.abs(totalCents - usualCents)),
    usual: formatCompactPrice(usualCents),
  });
}
