import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../libs/hooks/useDependencies';
import { RADIUS_OPTIONS_MILES } from '../../libs/utils/area';
import { SegmentedControl } from '../SegmentedControl';

export function RadiusControl() {
  const { t } = useTranslation('local');
  const areaStore = useStores().area;
  return (
    <SegmentedControl
      label={t('area.radius')}
      options={RADIUS_OPTIONS_MILES.map(miles => ({
        value: miles,
        label: t('distance', { miles }),
        spokenLabel: t('distanceName', { miles }),
      }))}
      value={useStore(areaStore, state => state.radiusMiles)}
      onChange={radiusMiles => areaStore.setState({ radiusMiles })}
    />
  );
}
