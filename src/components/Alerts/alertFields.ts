import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AlertChannel, AlertRecord, ProductSummary } from '../../api';
import { suggestTarget } from '../../libs/utils/alerts';
import { formatPriceInput } from '../../libs/utils/money';
import { createPriceFieldSchema } from '../../libs/utils/priceField';
import { getPriceBeforeShipping } from '../../libs/utils/productSummary';
import type { AlertSettings } from '../../stores/alerts.actions';

const DEFAULT_DISCOUNT_PERCENT = 5;

export interface AlertValues {
  mode: 'target' | 'drop' | 'paid';
  /** The target or the price paid. The `drop` mode ignores it. */
  price: string;
  channel: AlertChannel;
  newOnly: boolean;
}

export function createAlertSchema(
  t: TFunction<['common', 'alerts']>,
  watchEndsAt: string,
): z.ZodType<AlertSettings, AlertValues> {
  const priceSchema = createPriceFieldSchema(t).refine(Boolean, {
    error: t('alerts:form.priceRequired'),
  });
  return z.custom<AlertValues>().transform((values, context) => {
    const { mode, price, channel, newOnly } = values;
    const { data: cents = null, error } = priceSchema.safeParse(price);
    if (error && mode !== 'drop') {
      const message = error.issues[0]?.message;
      context.addIssue({ code: 'custom', path: ['price'], message });
    }
    return {
      target_price_cents: mode === 'target' ? cents : null,
      paid_price_cents: mode === 'paid' ? cents : null,
      ends_at: mode === 'paid' ? watchEndsAt : null,
      channel,
      new_only: newOnly,
    };
  });
}

export function getAlertValues(alert: AlertRecord): AlertValues {
  const { target_price_cents: target, paid_price_cents: paid } = alert;
  const modeWithoutTarget = paid === null ? 'drop' : 'paid';
  return {
    mode: target === null ? modeWithoutTarget : 'target',
    price: formatPriceInput(target ?? paid),
    channel: alert.channel,
    newOnly: alert.new_only,
  };
}

export function getNewAlertValues(product: ProductSummary): AlertValues {
  const cents = getPriceBeforeShipping(product);
  return {
    // With nothing in stock, "any drop" also reports the restock.
    mode: cents === null ? 'drop' : 'target',
    price: formatPriceInput(
      cents && suggestTarget(cents, DEFAULT_DISCOUNT_PERCENT),
    ),
    channel: 'push',
    newOnly: false,
  };
}

export function getNewWatchValues(product: ProductSummary): AlertValues {
  return {
    mode: 'paid',
    price: formatPriceInput(getPriceBeforeShipping(product)),
    channel: 'push',
    // A store does not refund the difference to a used item's price.
    newOnly: product.lowest_condition === 'new',
  };
}
