import { useTranslation } from 'react-i18next';

import type { CuratorDeal } from '../../../api';
import { Badge } from '../../../components/Badge';
import { ListPrice, Price } from '../../../components/Price';
import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { useNow } from '../../../libs/hooks/useDevice';
import { sizes } from '../../../libs/theme';
import {
  getDiscountedListPrice,
  isDealExpired,
} from '../../../libs/utils/deals';
import { joinDetails } from '../../../libs/utils/text';
import {
  formatDate,
  formatExpiry,
  formatTimeAgo,
} from '../../../libs/utils/time';
import { useCuratorNavigation } from '../hooks';
import { RecordRow } from '../lists/RecordRow';
import { DraftActions, FlaggedActions, LiveActions } from './DealActions';

/** Returns the first reason for which the server would refuse to publish `deal`. */
function findPublishingError(deal: CuratorDeal, now: number) {
  if (deal.title === '') {
    return 'title';
  }
  if (deal.store_id === null) {
    return 'store';
  }
  if (deal.deal_price_cents === null) {
    return 'price';
  }
  return isDealExpired(deal, now) ? 'expiry' : null;
}

export function DealRow({ deal }: { deal: CuratorDeal }) {
  const { t } = useTranslation(['common', 'curator', 'catalog']);
  const navigation = useCuratorNavigation();
  const now = useNow();
  const isDraft = deal.state === 'draft';
  const isLive = deal.state === 'live';
  const publishingError = isDraft ? findPublishingError(deal, now) : null;
  const listPriceCents = getDiscountedListPrice(deal);
  const openForm = () => navigation.navigate('DealForm', { dealId: deal.id });
  const timing = isDraft
    ? formatTimeAgo(t, deal.created_at, now)
    : deal.expires_at !== null && formatExpiry(t, deal.expires_at, now);
  return (
    <RecordRow
      leading={
        <ProductImage
          url={deal.image_url ?? deal.product_image_url}
          size={sizes.row}
        />
      }
      title={deal.title || t('curator:deals.untitled')}
      caption={joinDetails(
        deal.store_name,
        isDraft &&
          deal.source_site &&
          t('curator:deals.source', { site: deal.source_site }),
        timing,
      )}
      onPress={openForm}
      actions={
        (isDraft && (
          <DraftActions
            deal={deal}
            onEdit={publishingError ? openForm : undefined}
          />
        )) ||
        (isLive && deal.price_changed && (
          <FlaggedActions deal={deal} onEdit={openForm} />
        )) ||
        (isLive && <LiveActions deal={deal} />)
      }
    >
      {deal.deal_price_cents !== null && (
        <Price cents={deal.deal_price_cents} variant="headline" />
      )}
      {listPriceCents !== null && <ListPrice cents={listPriceCents} />}
      {deal.percent_off !== null && (
        <Text variant="footnote" weight="semibold" color="accentText">
          {t('catalog:percentOff', { percent: deal.percent_off })}
        </Text>
      )}
      {publishingError && (
        <Badge
          tone="accent"
          label={t(`curator:deals.publishingErrors.${publishingError}`)}
        />
      )}
      {isLive && deal.price_changed && (
        <Badge tone="danger" label={t('catalog:priceChanged')} />
      )}
      {isLive && Date.parse(deal.starts_at) > now && (
        <Badge
          label={t('curator:deals.starts', {
            date: formatDate(deal.starts_at, now),
          })}
        />
      )}
      {isLive && deal.featured && (
        <Badge
          tone="highlight"
          icon="star"
          label={t('curator:fields.featured')}
        />
      )}
    </RecordRow>
  );
}
