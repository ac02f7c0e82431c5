import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import {
  calculateExtraCents,
  sumLines,
  type StoreOrder,
} from '../../libs/utils/purchasePlans';
import { useGoToStore } from '../GoToStore/useGoToStore';
import { Price } from '../Price';
import { Text } from '../Text';
import { PlanRow } from './PlanRow';
import { PurchasePlanSheet } from './PurchasePlanSheet';
import {
  usePurchasePlans,
  type PlanKind,
  type PurchasePlans,
} from './usePurchasePlans';

const MAX_ROW_COUNT = 3;

/** The content of the card above a list that has unchecked items. */
export function PurchasePlanCard({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation(['insights', 'lists']);
  const plans = usePurchasePlans(listId);
  const { goToStore, storeNotice } = useGoToStore();
  const [openKind, setOpenKind] = useState<PlanKind | null>(null);
  const { split, singleStore } = plans;
  const savingCents = singleStore ? calculateExtraCents(singleStore, split) : 0;
  // With more stores than rows, the last row stands for the remaining stores.
  const visibleCount =
    split.orders.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT;
  const otherOrders = split.orders.slice(visibleCount);
  const unpricedNote = split.missingProductIds.length > 0 && (
    <Text variant="footnote" color="textMuted">
      {t('plans.unpriced', { count: split.missingProductIds.length })}
    </Text>
  );

  function openOrder({ lines: [firstLine, ...otherLines] }: StoreOrder) {
    if (firstLine && otherLines.length === 0) {
      goToStore(firstLine.offer);
    } else {
      setOpenKind('split');
    }
  }

  if (split.lines.length === 0) {
    return (
      <>
        <Text variant="title">{t('plans.noPrices')}</Text>
        {unpricedNote}
      </>
    );
  }
  return (
    <View style={styles.content}>
      <Text variant="footnote" color="textMuted">
        {t('plans.caption', { count: split.lines.length })}
      </Text>
      <View style={styles.total}>
        <Price variant="display" cents={split.totalCents} />
        {savingCents > 0 && (
          <Text variant="footnote" weight="semibold" color="success">
            {t('plans.saves', { amount: formatPrice(savingCents) })}
          </Text>
        )}
      </View>
      {unpricedNote}
      {split.orders.slice(0, visibleCount).map(order => (
        <PlanRow
          key={order.store.id}
          store={order.store}
          title={order.store.name}
          detail={t('lists:itemCount', { count: order.lines.length })}
          value={formatPrice(order.totalCents)}
          onPress={() => openOrder(order)}
        />
      ))}
      {otherOrders.length > 0 && (
        <PlanRow
          title={t('plans.moreStores', { count: otherOrders.length })}
          value={formatPrice(
            sumLines(otherOrders.flatMap(order => order.lines)),
          )}
          onPress={() => setOpenKind('split')}
        />
      )}
      <Alternatives plans={plans} onOpen={setOpenKind} />
      {openKind && (
        <PurchasePlanSheet
          plans={plans}
          kind={openKind}
          onChangeKind={setOpenKind}
          onClose={() => setOpenKind(null)}
        />
      )}
      {storeNotice}
    </View>
  );
}

interface AlternativesProps {
  plans: PurchasePlans;
  onOpen: (kind: PlanKind) => void;
}

function Alternatives({ plans, onOpen }: AlternativesProps) {
  const styles = useStyles();
  const { t } = useTranslation('insights', { keyPrefix: 'plans' });
  const { split, singleStore, pickup } = plans;
  const total = split.lines.length;
  const storeOrder = singleStore?.orders[0];
  const pickupCount = pickup?.lines.length ?? 0;
  const pickupValue =
    pickup && pickupCount > 0 ? formatPrice(pickup.totalCents) : t('noPickup');
  return (
    <View style={styles.alternatives}>
      {storeOrder && split.orders.length > 1 && (
        <PlanRow
          isMuted
          title={t(
            storeOrder.lines.length < total ? 'partFrom' : 'everythingFrom',
            {
              store: storeOrder.store.name,
              count: storeOrder.lines.length,
              total,
            },
          )}
          value={formatPrice(storeOrder.totalCents)}
          onPress={() => onOpen('singleStore')}
        />
      )}
      <PlanRow
        isMuted
        title={
          pickupCount > 0 && pickupCount < total
            ? t('partialPickup', { count: pickupCount, total })
            : t('pickup')
        }
        value={pickup ? pickupValue : undefined}
        onPress={() => onOpen('pickup')}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The last row's touch target supplies the card's bottom padding.
  content: { marginBottom: -spacing.md },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  alternatives: {
    marginTop: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.borderStrong,
  },
}));
