import { useTranslation } from 'react-i18next';

import type { Category, Condition, StoreKind } from '../../../api';
import { useProduct } from '../../../libs/hooks/useCatalog';
import { useNow } from '../../../libs/hooks/useDevice';
import { formatDate } from '../../../libs/utils/time';
import { useStoreById } from '../hooks';
import { useSourceLabels } from '../Sources/useSourceLabels';
import { getDayTime } from './dates';

/** Describes the value of a form field as the form shows it. */
export function useValueLabel(
  name: string,
  value: string | number | boolean | null,
): string {
  const { t } = useTranslation(['curator', 'catalog']);
  const now = useNow();
  const { formatInterval } = useSourceLabels();
  const id = typeof value === 'string' ? value : null;
  const store = useStoreById(id);
  const product = useProduct(name === 'product_id' ? id : null).data;
  if (typeof value === 'boolean') {
    return t(value ? 'conflict.on' : 'conflict.off');
  }
  // A source's interval is the only numeric field; prices are text.
  if (typeof value === 'number') {
    return formatInterval(value);
  }
  if (!value) {
    return t('conflict.empty');
  }
  switch (name) {
    case 'deal_price_cents':
    case 'list_price_cents':
    case 'price_cents':
    case 'shipping_cents':
      return `$${value}`;
    case 'starts_at':
      return formatDate(value, now);
    case 'expires_at':
      return formatDate(getDayTime(value, 'end'), now);
    case 'category':
      return t(`catalog:categories.${value as Category}`);
    case 'condition':
      return t(`catalog:conditions.${value as Condition}`);
    case 'kind':
      return t(`stores.kinds.${value as StoreKind}`);
    case 'store_id':
      return store?.name ?? t('fields.store_id');
    case 'product_id':
      return product?.title ?? t('fields.product_id');
    case 'image_url':
    case 'logo_url':
    case 'location_id':
      return t(`fields.${name}`);
    default:
      return value;
  }
}
