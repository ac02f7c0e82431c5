import { useTranslation } from 'react-i18next';

import type { LocatedOffer } from '../../api';
import { formatMiles } from '../../libs/utils/area';
import { joinDetails } from '../../libs/utils/text';

interface OfferChannel {
  /** "Online", "Local" or "Local · 2.4 mi". */
  channel: string;
  /** Replaces the shipping cost of a local offer that has none. */
  pickup: string | null;
}

export function useOfferChannel(offer: LocatedOffer): OfferChannel {
  const { t } = useTranslation('local');
  const { location } = offer;
  if (!offer.local) {
    return { channel: t('offer.online'), pickup: null };
  }
  const distance =
    location && t('distance', { miles: formatMiles(location.distance_miles) });
  const pickup = location
    ? t('offer.pickUpAt', { address: location.address })
    : t('offer.pickUp');
  return {
    channel: joinDetails(t('offer.local'), distance),
    pickup: offer.shipping_cents ? null : pickup,
  };
}
