import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  DealResponse,
  ProductResponse,
  ProductSummary,
  StoreResponse,
} from '../../api';
import { useAlert } from '../../libs/hooks/useAlerts';
import { useNow } from '../../libs/hooks/useDevice';
import { useRequireAccount } from '../../libs/hooks/useRequireAccount';
import { createStyles, spacing } from '../../libs/theme';
import { isAlertEnabled } from '../../libs/utils/alerts';
import {
  summarizeDeal,
  summarizeProduct,
} from '../../libs/utils/productSummary';
import { joinLabel } from '../../libs/utils/text';
import { ActionBarItem } from '../ActionBar';
import { Button } from '../Button';
import { Text } from '../Text';
import { AlertSheet } from './AlertSheet';

/** Whether there are `stores` and none of them supports alerts. */
function areAlertsUnsupported(stores: StoreResponse[]): boolean {
  return stores.length > 0 && stores.every(store => !store.alerts_supported);
}

function useAlertControl(
  product: ProductSummary | null,
  stores: StoreResponse[],
) {
  const { t } = useTranslation('alerts');
  const requireAccount = useRequireAccount();
  const alert = useAlert(product?.id ?? null);
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const disabled = product === null || areAlertsUnsupported(stores);
  const isSet = !disabled && alert !== undefined && isAlertEnabled(alert, now);
  return {
    controlProps: {
      icon: isSet ? 'bell-check' : 'bell-outline',
      label: t(isSet ? 'isSet' : 'create'),
      disabled,
      onPress: () => requireAccount(() => setIsOpen(true), 'alert'),
    } as const,
    sheet: isOpen && product && (
      <AlertSheet product={product} onClose={() => setIsOpen(false)} />
    ),
  };
}

/** For the action bar of a deal. */
export function AlertBarItem({ deal }: { deal: DealResponse }) {
  const { controlProps, sheet } = useAlertControl(summarizeDeal(deal), [
    deal.store,
  ]);
  return (
    <>
      <ActionBarItem {...controlProps} />
      {sheet}
    </>
  );
}

/** For the action bar of a product. */
export function AlertButton({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { controlProps, sheet } = useAlertControl(
    summarizeProduct(product),
    product.offers.map(offer => offer.store),
  );
  return (
    <>
      <Button {...controlProps} style={styles.button} />
      {sheet}
    </>
  );
}

/** The first line of an action bar whose "Alert me" is disabled because of `stores`. */
export function AlertsUnsupportedNote({ stores }: { stores: StoreResponse[] }) {
  const styles = useStyles();
  const { t } = useTranslation('alerts');
  if (!areAlertsUnsupported(stores)) {
    return null;
  }
  const names = new Set(stores.map(store => store.name));
  return (
    <Text variant="footnote" color="textMuted" style={styles.note}>
      {t('unsupported', { stores: joinLabel(...names) })}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  // The button grows, and its default padding would wrap the bar on a narrow phone.
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  note: { width: '100%' },
}));
