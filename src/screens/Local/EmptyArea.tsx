import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSheet } from '../../components/Area/AreaSheet';
import { EmptyState } from '../../components/EmptyState';
import { useStores } from '../../libs/hooks/useDependencies';
import { RADIUS_OPTIONS_MILES } from '../../libs/utils/area';

/** Offers the next larger radius or, at the largest, another center. */
export function EmptyArea({ title, miles }: { title: string; miles: number }) {
  const { t } = useTranslation('local');
  const areaStore = useStores().area;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const radiusMiles = RADIUS_OPTIONS_MILES.find(option => option > miles);
  const action = radiusMiles
    ? {
        label: t('empty.widen', { miles: radiusMiles }),
        onPress: () => areaStore.setState({ radiusMiles }),
      }
    : { label: t('empty.changeArea'), onPress: () => setIsSheetOpen(true) };
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={title}
      message={t('empty.message')}
      action={action}
    >
      <AreaSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </EmptyState>
  );
}
