import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { DetailError } from '../../components/DetailError';
import { LayoutLock } from '../../components/LayoutLock';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareButton } from '../../components/ShareButton';
import { useDeal } from '../../libs/hooks/useDeal';
import { useOpenedNotification } from '../../libs/hooks/useNotifications';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import type { StackScreenProps } from '../../types/routes';
import { DealActionBar } from './DealActionBar';
import { DealDetails } from './DealDetails';
import { DealLayout } from './DealLayout';
import { DealSkeleton } from './DealSkeleton';
import { WideDealLayout } from './WideDealLayout';

export function DealScreen(props: StackScreenProps<'Deal'>) {
  return (
    <LayoutLock>
      <DealContent {...props} />
    </LayoutLock>
  );
}

function DealContent({ route }: StackScreenProps<'Deal'>) {
  const { t } = useTranslation('deal');
  const {
    data: deal,
    error,
    isRefetchError,
    refetch,
  } = useDeal(route.params.dealId);
  useOpenedNotification(route.params.notificationId, refetch);
  useScreenTitle(deal?.title);
  const { isWide } = useWindowLayout();

  if (!deal && error) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} left={<BackButton />} />
        <DetailError
          error={error}
          notFoundTitle={t('notFound.title')}
          notFoundMessage={t('notFound.message')}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  if (isWide) {
    return <WideDealLayout deal={deal} hasRefreshFailed={isRefetchError} />;
  }
  return (
    <Screen isFullBleed>
      <DealLayout
        deal={deal}
        hasRefreshFailed={isRefetchError}
        renderActions={isRaised =>
          deal && (
            <ShareButton collection="deals" item={deal} isRaised={isRaised} />
          )
        }
      >
        {deal ? <DealDetails deal={deal} /> : <DealSkeleton />}
      </DealLayout>
      {deal && <DealActionBar deal={deal} />}
    </Screen>
  );
}
