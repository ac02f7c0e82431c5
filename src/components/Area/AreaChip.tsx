import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../libs/utils/area';
import { joinDetails } from '../../libs/utils/text';
import { Chip } from '../Chip';
import { AreaSheet } from './AreaSheet';

interface AreaChipProps {
  area: Area;
  hasRadius?: boolean;
}

/** Names the area's center and opens the sheet that changes it. */
export function AreaChip({ area, hasRadius = false }: AreaChipProps) {
  const { t } = useTranslation('local');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const center =
    'zip' in area
      ? t('area.nearZip', { zip: area.zip })
      : t('area.nearPosition');
  const label = joinDetails(
    center,
    hasRadius && t('distance', { miles: area.radiusMiles }),
  );
  return (
    <>
      <Chip
        icon="map-marker"
        label={label}
        aria-label={t('area.change', { area: label })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <AreaSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
