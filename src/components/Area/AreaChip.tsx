import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../libs/utils/area';
import { Chip } from '../Chip';
import { AreaSheet } from './AreaSheet';

/** Names the area's center and opens the sheet that changes it. */
export function AreaChip({ area }: { area: Area }) {
  const { t } = useTranslation('local');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label =
    'zip' in area
      ? t('area.nearZip', { zip: area.zip })
      : t('area.nearPosition');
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
