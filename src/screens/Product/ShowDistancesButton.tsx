import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSheet } from '../../components/Area/AreaSheet';
import { Button } from '../../components/Button';

export function ShowDistancesButton() {
  const { t } = useTranslation('local');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="map-marker-outline"
        label={t('offer.showDistances')}
        onPress={() => setIsSheetOpen(true)}
      />
      <AreaSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
