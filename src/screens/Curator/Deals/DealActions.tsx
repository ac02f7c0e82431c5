import { useTranslation } from 'react-i18next';

import {
  discardDraft,
  dismissDealFlag,
  expireDeal,
  featureDeal,
  publishDeal,
  type CuratorDeal,
} from '../../../api';
import { Button } from '../../../components/Button';
import { useAdapters } from '../../../libs/hooks/useDependencies';
import { formatPrice } from '../../../libs/utils/money';
import { ActionButton } from '../ActionButton';
import { ExpireButton, LiveRecordActions } from '../lists/LiveRecordActions';

/** `onEdit` replaces publishing for a draft that is not ready. */
export function DraftActions({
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

export function FlaggedActions({
  deal,
  onEdit,
}: {
  deal: CuratorDeal;
  onEdit: () => void;
}) {
  const { t } = useTranslation('curator');
  const { externalApps } = useAdapters();
  const { url } = deal;
  const path = { deal_id: deal.id };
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
      <ActionButton
        icon="check"
        label={t('deals.dismiss.label')}
        confirmation={t('deals.dismiss.dialog', { returnObjects: true })}
        action={async client => {
          await dismissDealFlag({ client, path });
          return t('deals.dismiss.done');
        }}
      />
      <ExpireButton
        kind="deals"
        sendExpiry={client => expireDeal({ client, path })}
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

export function LiveActions({ deal }: { deal: CuratorDeal }) {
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
