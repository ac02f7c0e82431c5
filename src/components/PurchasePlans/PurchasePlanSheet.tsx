import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../libs/theme';
import { AreaSheet } from '../Area/AreaSheet';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useGoToStore } from '../GoToStore/useGoToStore';
import { RetryBanner } from '../RetryBanner';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { PlanDetails } from './PlanDetails';
import type { PlanKind, PurchasePlans } from './usePurchasePlans';

const PLAN_KINDS = ['split', 'singleStore', 'pickup'] as const;

interface PurchasePlanSheetProps {
  plans: PurchasePlans;
  kind: PlanKind;
  onChangeKind: (kind: PlanKind) => void;
  onClose: () => void;
}

export function PurchasePlanSheet({
  plans,
  kind,
  onChangeKind,
  onClose,
}: PurchasePlanSheetProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'plans' });
  const { goToStore, storeNotice } = useGoToStore(onClose);
  const [isChoosingArea, setIsChoosingArea] = useState(false);

  function renderPlan() {
    const plan = plans[kind];
    if (plan) {
      return (
        <PlanDetails plans={plans} plan={plan} kind={kind} onOpen={goToStore} />
      );
    }
    if (kind === 'pickup' && !plans.hasArea) {
      return <Text color="textMuted">{t('areaMessage')}</Text>;
    }
    return plans.isFetching ? (
      <Skeleton>
        <SkeletonBlock height={sizes.chart} />
      </Skeleton>
    ) : (
      <RetryBanner title={t('failed')} onRetry={plans.refetch} />
    );
  }

  return (
    <BottomSheet isVisible title={t('title')} onClose={onClose}>
      <SegmentedControl
        label={t('title')}
        options={PLAN_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={kind}
        onChange={onChangeKind}
      />
      {renderPlan()}
      {kind === 'pickup' && (
        <Button
          variant={plans.hasArea ? 'secondary' : 'primary'}
          icon="map-marker-outline"
          label={t(plans.hasArea ? 'changeArea' : 'chooseArea')}
          onPress={() => setIsChoosingArea(true)}
        />
      )}
      <AreaSheet
        isVisible={isChoosingArea}
        onClose={() => setIsChoosingArea(false)}
      />
      {storeNotice}
    </BottomSheet>
  );
}
