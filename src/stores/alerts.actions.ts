import type { StoreApi } from 'zustand';

import type { AlertRecord, ProductSummary } from '../api';
import { isAlertEnabled } from '../libs/utils/alerts';
import { ValidationError } from '../services/http.service';
import { selectRecords, type Partitions } from '../services/sync/partitions';
import type { SyncService } from '../services/sync/sync.service';
import type { IdGenerator } from '../types/adapters';
import type { ListProductsState } from './lists.products.store';

export const MAX_ALERT_COUNT = 100;

export type AlertSettings = Pick<
  AlertRecord,
  'target_price_cents' | 'paid_price_cents' | 'channel' | 'new_only' | 'ends_at'
>;

/** For a signed-in user. Each action resolves once its edit is on disk. */
export interface AlertActions {
  /** Creates the product's one alert or replaces its settings. Either way it is not paused. */
  saveAlert(product: ProductSummary, settings: AlertSettings): Promise<void>;
  setAlertPaused(productId: string, isPaused: boolean): Promise<void>;
  deleteAlert(productId: string): Promise<void>;
  /** Undoes `deleteAlert`, given the alert as it was. */
  restoreAlert(alert: AlertRecord): Promise<void>;
}

export function selectAlert(
  partitions: Partitions,
  productId: string,
): AlertRecord | undefined {
  return selectRecords(partitions, 'alerts').find(
    alert => alert.product_id === productId,
  );
}

/** Whether enabling the alert of `productId` would exceed the limit. */
export function selectIsAlertLimitReached(
  partitions: Partitions,
  productId: string,
  now: number,
): boolean {
  const otherAlerts = selectRecords(partitions, 'alerts').filter(
    alert => alert.product_id !== productId && isAlertEnabled(alert, now),
  );
  return otherAlerts.length >= MAX_ALERT_COUNT;
}

export function createAlertActions(
  sync: SyncService,
  products: StoreApi<ListProductsState>,
  idGenerator: IdGenerator,
): AlertActions {
  /** Makes no edit if `buildRecord` returns undefined. */
  function editAlert(
    productId: string,
    buildRecord: (
      alert: AlertRecord | undefined,
      time: string,
    ) => AlertRecord | undefined,
  ) {
    return sync.addEdit((partitions, time) => {
      const now = Date.parse(time);
      const record = buildRecord(selectAlert(partitions, productId), time);
      if (!record) {
        return null;
      }
      if (
        !record.deleted_at &&
        isAlertEnabled(record, now) &&
        selectIsAlertLimitReached(partitions, productId, now)
      ) {
        throw new ValidationError(
          'alert_limit_reached',
          `A user has at most ${MAX_ALERT_COUNT} enabled alerts`,
        );
      }
      return {
        kind: 'alerts',
        record: { ...record, updated_at: time },
        label: products.getState().products.get(productId)?.title ?? '',
      };
    });
  }

  return {
    async saveAlert(product, settings) {
      if (!products.getState().products.has(product.id)) {
        await products.getState().saveProducts([product]);
      }
      await editAlert(product.id, (alert, time) => ({
        id: alert?.id ?? idGenerator.generateId(),
        product_id: product.id,
        ...settings,
        state: alert?.state === 'triggered' ? 'triggered' : 'active',
        last_notified_at: alert?.last_notified_at ?? null,
        created_at: alert?.created_at ?? time,
        updated_at: time,
        deleted_at: null,
      }));
    },
    setAlertPaused: (productId, isPaused) =>
      editAlert(
        productId,
        alert => alert && { ...alert, state: isPaused ? 'paused' : 'active' },
      ),
    deleteAlert: productId =>
      editAlert(
        productId,
        (alert, time) => alert && { ...alert, deleted_at: time },
      ),
    restoreAlert: alert => editAlert(alert.product_id, () => alert),
  };
}
