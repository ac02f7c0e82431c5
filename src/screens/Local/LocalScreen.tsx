import { useTranslation } from 'react-i18next';

import { AreaPrompt } from '../../components/Area/AreaPrompt';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useArea } from '../../libs/hooks/useArea';
import { NearbyContent } from './NearbyContent';

export function LocalScreen() {
  const { t } = useTranslation('local');
  const { area, positionStatus } = useArea();
  return (
    <Screen>
      <TabHeader title={t('title')} />
      {/* The home ZIP code is the fallback for a refusal, so the question comes first. */}
      {area && positionStatus !== 'unasked' ? (
        <NearbyContent area={area} />
      ) : (
        <AreaPrompt status={positionStatus} />
      )}
    </Screen>
  );
}
