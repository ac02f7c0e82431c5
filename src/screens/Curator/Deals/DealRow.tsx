import { useTranslation } from 'react-i18next';

import {
  discardDraft,
  expireDeal,
  featureDeal,
  publishDeal,
  type CuratorDeal,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListPrice, Price } from '../../../components/Price';
import { ProductImage } from '../../../components/ProductImage';
import { useAdapters } from '../../../libs/hooks/useDependencies';
import { useNow } from '../../../libs/hooks/useDevice';
import { sizes } from '../../../libs/theme';
import { formatPrice } from '../../../libs/utils/money';
import { joinDetails } from '../../../libs/utils/text';
import {
  formatDate,
  formatExpiry,
  formatTimeAgo,
} from '../../../libs/utils/time';
import { ActionButton } from '../ActionButton';
import { useCuratorNavigation } from '../hooks';
import { ExpireButton, LiveRecordActions } from '../lists/LiveRecordActions';
import { RecordRow } from '../lists/RecordRow';
import { calculatePercentOff, findPublishingObstacle } from './rules';

export function DealRow({ deal }: { deal: CuratorDeal }) {
  const { t } = useTranslation(['common', 'curator', 'catalog']);
  const navigation = useCuratorNavigation();
  const now = useNow();
  const isDraft = deal.state === 'draft';
  const isLive = deal.state === 'live';
  const obstacle = isDraft ? findPublishingObstacle(deal, now) : null;
  const isDiscounted =
    calculatePercentOff(deal.list_price_cents, deal.deal_price_cents) !== null;
  const openForm = () => navigation.navigate('DealForm', { dealId: deal.id });
  const timing = isDraft
    ? formatTimeAgo(t, deal.created_at, now)
    : deal.expires_at !== null && formatExpiry(t, deal.expires_at, now);
  return (
    <RecordRow
      leading={
        <ProductImage
          url={deal.image_url ?? deal.product_image_url}
          size={sizes.thumbnail}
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
          <DraftActions deal={deal} onEdit={obstacle ? openForm : undefined} />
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
      {isDiscounted && deal.list_price_cents !== null && (
        <ListPrice cents={deal.list_price_cents} />
      )}
      {obstacle && (
        <Badge tone="accent" label={t(`curator:deals.obstacles.${obstacle}`)} />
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

/** `onEdit` replaces publishing for a draft that is not ready. */
function DraftActions({
  deal,
  onEdit,
}: {
  deal: CuratorDeal;
  onEdit?: () => void;
}) {
  const { t } = useTranslation('curator');
  const path = { deal_id: deal.id };
  return (
    <>
      <ActionButton
        icon="trash-can-outline"
        label={t('deals.discard.label')}
        confirmation={{
          ...t('deals.discard.dialog', { returnObjects: true }),
          isDestructive: true,
        }}
        action={async client => {
          await discardDraft({ client, path });
          return t('deals.discard.done');
        }}
      />
      {onEdit ? (
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('deals.complete')}
          onPress={onEdit}
        />
      ) : (
        <ActionButton
          icon="send-outline"
          label={t('deals.publish.label')}
          confirmation={{
            title: t('deals.publish.title'),
            message: t('deals.publish.message', {
              title: deal.title,
              price: formatPrice(deal.deal_price_cents ?? 0),
              store: deal.store_name ?? '',
            }),
            confirmLabel: t('deals.publish.confirm'),
          }}
          action={async client => {
            await publishDeal({
              client,
              path,
              query: { version: deal.version },
            });
            return t('deals.publish.done');
          }}
        />
      )}
    </>
  );
}

function FlaggedActions({
  deal,
  onEdit,
}: {
  deal: CuratorDeal;
  onEdit: () => void;
}) {
  const { t } = useTranslation('curator');
  const { externalApps } = useAdapters();
  const { url } = deal;
  return (
    <>
      {url !== null && (
        <Button
          variant="text"
          icon="open-in-new"
          label={t('review.prices.check')}
          onPress={() => externalApps.openUrl(url)}
        />
      )}
      <ExpireButton
        kind="deals"
        sendExpiry={client =>
          expireDeal({ client, path: { deal_id: deal.id } })
        }
      />
      <Button
        variant="text"
        icon="pencil-outline"
        label={t('deals.update')}
        onPress={onEdit}
      />
    </>
  );
}

function LiveActions({ deal }: { deal: CuratorDeal }) {
  const path = { deal_id: deal.id };
  return (
    <LiveRecordActions
      kind="deals"
      isFeatured={deal.featured}
      sendExpiry={client => expireDeal({ client, path })}
      sendFeatured={(client, featured) =>
        featureDeal({ client, path, body: { featured } })
      }
    />
  );
}
