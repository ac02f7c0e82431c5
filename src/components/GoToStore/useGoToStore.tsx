import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreResponse } from '../../api';
import { useDeal } from '../../libs/hooks/useDeal';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { useToast } from '../../libs/hooks/useToast';
import { isDealExpired } from '../../libs/utils/deals';
import { getSecureHost } from '../../libs/utils/urls';
import { StoreNotice } from './StoreNotice';

/** An `OfferResponse` is one. `url` must come from the API, never from an incoming link. */
export interface StoreDestination {
  store: Pick<StoreResponse, 'name' | 'logo_url'>;
  url: string;
  /** The notice copies this deal's coupon code while the deal is live. */
  deal_id?: string | null;
  /** A coupon's code, for a destination without a deal. */
  coupon_code?: string | null;
}

interface GoToStore {
  goToStore: (destination: StoreDestination) => void;
  /** Render it. In a sheet, render it inside: iOS presents only nested modals. */
  storeNotice: ReactNode;
}

/** Shows the notice, and then the store's page. `onLeave` lets an enclosing sheet close. */
export function useGoToStore(onLeave?: () => void): GoToStore {
  const { t } = useTranslation('store');
  const showToast = useToast();
  const [destination, setDestination] = useState<StoreDestination | null>(null);
  return {
    goToStore(newDestination) {
      if (getSecureHost(newDestination.url)) {
        setDestination(newDestination);
      } else {
        showToast({ message: t('notice.insecure') });
      }
    },
    storeNotice: destination && (
      <DestinationNotice
        destination={destination}
        onLeave={onLeave}
        onClose={() => setDestination(null)}
      />
    ),
  };
}

interface DestinationNoticeProps {
  destination: StoreDestination;
  onLeave?: () => void;
  onClose: () => void;
}

function DestinationNotice({
  destination,
  onLeave,
  onClose,
}: DestinationNoticeProps) {
  const navigation = useNavigation();
  const { storeBrowser } = useAdapters();
  const now = useNow();
  const { store, url, deal_id: dealId = null } = destination;
  const { data: deal } = useDeal(dealId);
  const dealCode = deal && !isDealExpired(deal, now) ? deal.coupon_code : null;
  const couponCode = destination.coupon_code ?? dealCode;

  function openStore() {
    onClose();
    onLeave?.();
    if (storeBrowser.kind === 'external') {
      storeBrowser.openPage(url);
    } else {
      navigation.navigate('StoreBrowser', { url, couponCode });
    }
  }

  return (
    <StoreNotice
      store={store}
      url={url}
      couponCode={couponCode}
      onConfirm={openStore}
      onClose={onClose}
    />
  );
}
