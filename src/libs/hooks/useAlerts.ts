import { useTranslation } from 'react-i18next';

import type { AlertRecord } from '../../api';
import { selectRecords } from '../../services/sync/partitions';
import { selectAlert, type AlertActions } from '../../stores/alerts.actions';
import { formatPrice } from '../utils/money';
import { useAdapters, useStores } from './useDependencies';
import { useOpenSettings } from './useOpenSettings';
import { useSyncState } from './useSync';
import { useToast } from './useToast';

/** Oldest first. */
export function useAlerts(): readonly AlertRecord[] {
  return useSyncState(({ partitions }) => selectRecords(partitions, 'alerts'));
}

export function useAlert(productId: string | null): AlertRecord | undefined {
  return useSyncState(({ partitions }) =>
    productId === null ? undefined : selectAlert(partitions, productId),
  );
}

export function useAlertActions(): AlertActions {
  return useStores().alertActions;
}

/** Returns a function that names what an alert waits for: "Target $300.00". */
export function useAlertDescription(): (alert: AlertRecord) => string {
  const { t } = useTranslation('alerts');
  return ({ target_price_cents: target, paid_price_cents: paid }) => {
    if (target !== null) {
      return t('conditions.target', { price: formatPrice(target) });
    }
    return paid === null
      ? t('conditions.drop')
      : t('conditions.paid', { price: formatPrice(paid) });
  };
}

/**
 * Returns the function to call after saving something that sends push messages. It requests the
 * permission, then shows `message`, or else says that this device will stay silent.
 */
export function useConfirmPushSaved(): (message: string) => Promise<void> {
  const { t } = useTranslation('alerts');
  const { permissions } = useAdapters();
  const openSettings = useOpenSettings();
  const showToast = useToast();
  return async message => {
    const status = await permissions.requestPermission('notifications');
    showToast(
      status === 'granted'
        ? { message }
        : {
            message: t('permission.refused'),
            action: openSettings
              ? { label: t('permission.settings'), onPress: openSettings }
              : undefined,
          },
    );
  };
}
