import { useTranslation } from 'react-i18next';

import type { NearbyLocation, StoreResponse } from '../../api';
import { useAdapters } from './useDependencies';
import { useToast } from './useToast';

/** Returns a function that opens the system's maps app with a route to `location`. */
export function useDirections(): (
  store: StoreResponse,
  location: NearbyLocation,
) => Promise<void> {
  const { t } = useTranslation('local');
  const { externalApps } = useAdapters();
  const showToast = useToast();
  return ({ name }, { lat, lng }) =>
    externalApps
      .openDirections({ name, latitude: lat, longitude: lng })
      .catch(() => showToast({ message: t('directionsFailed') }));
}
