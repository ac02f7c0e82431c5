import { useTranslation } from 'react-i18next';

import type { Client } from '../../../api/client';
import { ActionButton } from '../ActionButton';

interface LiveRecordActionsProps {
  kind: 'deals' | 'coupons';
  isFeatured: boolean;
  sendExpiry: (client: Client) => Promise<unknown>;
  sendFeatured: (client: Client, isFeatured: boolean) => Promise<unknown>;
}

export function LiveRecordActions({
  kind,
  isFeatured,
  sendExpiry,
  sendFeatured,
}: LiveRecordActionsProps) {
  const { t } = useTranslation('curator');
  return (
    <>
      <ExpireButton kind={kind} sendExpiry={sendExpiry} />
      <ActionButton
        icon={isFeatured ? 'star-off-outline' : 'star-outline'}
        label={t(isFeatured ? 'actions.unfeature' : 'actions.feature')}
        action={async client => {
          await sendFeatured(client, !isFeatured);
          return t(isFeatured ? 'actions.unfeatured' : 'actions.featured');
        }}
      />
    </>
  );
}

export function ExpireButton({
  kind,
  sendExpiry,
}: Pick<LiveRecordActionsProps, 'kind' | 'sendExpiry'>) {
  const { t } = useTranslation('curator');
  return (
    <ActionButton
      icon="clock-remove-outline"
      label={t('actions.expire')}
      confirmation={{
        ...t(`${kind}.expire.dialog`, { returnObjects: true }),
        isDestructive: true,
      }}
      action={async client => {
        await sendExpiry(client);
        return t(`${kind}.expire.done`);
      }}
    />
  );
}
