import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PurchaseOffer } from '../../api';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useListProducts } from '../../libs/hooks/useLists';
import { createStyles, iconSizes, radii, spacing } from '../../libs/theme';
import { formatMiles } from '../../libs/utils/area';
import { formatPrice } from '../../libs/utils/money';
import {
  calculateExtraCents,
  sumLines,
  type PlanLine,
  type PurchasePlan,
} from '../../libs/utils/purchasePlans';
import { joinDetails } from '../../libs/utils/text';
import { Price } from '../Price';
import { Section } from '../Section';
import { StoreAvatar } from '../StoreAvatar';
import { Text } from '../Text';
import { PlanRow } from './PlanRow';
import type { PlanKind, PurchasePlans } from './usePurchasePlans';

function useProductTitles(): (productId: string) => string {
  const { t } = useTranslation('lists');
  const products = useListProducts();
  return productId => products.get(productId)?.title ?? t('item.unknownTitle');
}

function describeSaving(
  t: TFunction<'insights'>,
  plan: PurchasePlan,
  { split, singleStore }: PurchasePlans,
): string {
  const extraCents = calculateExtraCents(plan, split);
  if (extraCents > 0) {
    return t('plans.extra', { amount: formatPrice(extraCents) });
  }
  const store = singleStore?.orders[0]?.store.name;
  const savingCents = singleStore ? calculateExtraCents(singleStore, split) : 0;
  return plan === split && store && savingCents > 0
    ? t('plans.savesMessage', { amount: formatPrice(savingCents), store })
    : t('plans.noExtra');
}

interface PlanDetailsProps {
  plans: PurchasePlans;
  plan: PurchasePlan;
  kind: PlanKind;
  onOpen: (offer: PurchaseOffer) => void;
}

export function PlanDetails({ plans, plan, kind, onOpen }: PlanDetailsProps) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const getTitle = useProductTitles();
  const hasLines = plan.lines.length > 0;
  return (
    <>
      {hasLines && (
        <View>
          <Price variant="display" cents={plan.totalCents} />
          <Text variant="footnote" color="textMuted">
            {describeSaving(t, plan, plans)}
          </Text>
        </View>
      )}
      {plan.orders.map(({ store, lines, totalCents }) => (
        <View key={store.id} style={styles.order}>
          <View style={styles.orderHeader}>
            <StoreAvatar store={store} size="sm" />
            <Text weight="bold" style={styles.storeName}>
              {store.name}
            </Text>
            {lines.length > 1 && (
              <Text weight="bold" style={styles.orderTotal}>
                {formatPrice(totalCents)}
              </Text>
            )}
          </View>
          {lines.map(line => (
            <LineRow key={line.offer.product_id} line={line} onOpen={onOpen} />
          ))}
        </View>
      ))}
      {plan.missingProductIds.length > 0 && (
        <Section
          title={t(`plans.missing.${kind}`, {
            store: plan.orders[0]?.store.name ?? '',
          })}
        >
          {plan.missingProductIds.map(productId => (
            <Text key={productId} color="textMuted" numberOfLines={2}>
              {getTitle(productId)}
            </Text>
          ))}
        </Section>
      )}
      {hasLines && kind !== 'pickup' && (
        <Text variant="footnote" color="textMuted">
          {t('plans.footnote')}
        </Text>
      )}
    </>
  );
}

interface LineRowProps {
  line: PlanLine;
  onOpen: (offer: PurchaseOffer) => void;
}

function LineRow({ line, onOpen }: LineRowProps) {
  const { t } = useTranslation(['insights', 'catalog']);
  const getTitle = useProductTitles();
  const { offer, quantity } = line;
  const detail = joinDetails(
    quantity > 1 &&
      t('plans.unitTotal', { quantity, total: formatPrice(offer.total_cents) }),
    useConditionLabel(offer.condition),
    offer.location
      ? t('plans.distance', {
          address: offer.location.address,
          miles: formatMiles(offer.location.distance_miles),
        })
      : offer.local && t('catalog:inStore'),
  );
  return (
    <PlanRow
      title={getTitle(offer.product_id)}
      detail={detail}
      value={formatPrice(sumLines([line]))}
      icon="open-in-new"
      onPress={() => onOpen(offer)}
    />
  );
}

const useStyles = createStyles(colors => ({
  order: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  orderHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  storeName: { flexGrow: 1, flexShrink: 1 },
  // Aligns it with the lines' totals, which an icon follows.
  orderTotal: { marginRight: iconSizes.sm + spacing.sm },
}));
