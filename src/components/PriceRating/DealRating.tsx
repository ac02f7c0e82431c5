import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../../api';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { tones } from '../../libs/theme';
import { joinLabel } from '../../libs/utils/text';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { RatingButton } from './RatingButton';
import {
  formatComparison,
  formatRatingTitle,
  LEVEL_STYLES,
} from './ratingText';

interface DealRatingProps {
  deal: Pick<DealResponse, 'price_rating' | 'condition' | 'deal_price_cents'>;
}

/** For a live deal with a product. */
export function DealRating({ deal }: DealRatingProps) {
  const { t } = useTranslation('insights');
  const condition = useConditionLabel(deal.condition);
  const rating = deal.price_rating;

  if (!rating) {
    return (
      <Banner
        tone="neutral"
        icon="information-outline"
        title={
          condition ? t('rating.notNew', { condition }) : t('rating.noHistory')
        }
        message={t(
          condition ? 'rating.notNewMessage' : 'rating.noHistoryMessage',
        )}
      />
    );
  }
  const { icon, tone } = LEVEL_STYLES[rating.level];
  const title = formatRatingTitle(t, rating);
  const comparison = formatComparison(t, rating);
  const message =
    rating.total_cents === deal.deal_price_cents
      ? comparison
      : t('rating.withShipping', { comparison });
  return (
    <RatingButton rating={rating} label={joinLabel(title, message)}>
      <Banner
        icon={icon}
        tone={tone}
        title={title}
        message={message}
        trailing={
          <Icon
            name="information-outline"
            size="sm"
            color={tones[tone].foreground}
          />
        }
      />
    </RatingButton>
  );
}
