import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../../api';
import { BackButton } from '../../components/BackButton';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { PaneImage } from '../../components/PaneImage';
import { PriceHistory } from '../../components/PriceHistory/PriceHistory';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareButton } from '../../components/ShareButton';
import { TwoPanes } from '../../components/TwoPanes';
import { DealDetails } from './DealDetails';
import { DealSkeleton } from './DealSkeleton';

interface WideDealLayoutProps {
  /** Undefined while loading. */
  deal: DealResponse | undefined;
  hasRefreshFailed: boolean;
}

/** The image and the price history, beside the deal and its actions. */
export function WideDealLayout({
  deal,
  hasRefreshFailed,
}: WideDealLayoutProps) {
  const { t } = useTranslation('deal');
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        left={<BackButton />}
        right={deal && <ShareButton collection="deals" item={deal} />}
      />
      {deal && <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />}
      <TwoPanes
        leading={
          <>
            <PaneImage item={deal} />
            {deal?.product_id && <PriceHistory productId={deal.product_id} />}
          </>
        }
      >
        {deal ? <DealDetails deal={deal} /> : <DealSkeleton />}
      </TwoPanes>
    </Screen>
  );
}
