import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GoToStoreButton } from '../../components/GoToStore/GoToStoreButton';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { ProductRowSkeleton } from '../../components/ProductRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProduct } from '../../libs/hooks/useCatalog';
import { useNow } from '../../libs/hooks/useDevice';
import { findComparableOffer } from '../../libs/utils/priceCheck';
import type { StackScreenProps } from '../../types/routes';
import { OfferProof } from './OfferProof';

/** The cheapest comparable offer, laid out for a cashier to read. */
export function PriceMatchScreen({
  navigation,
  route,
}: StackScreenProps<'PriceMatch'>) {
  const { t } = useTranslation('priceCheck');
  const now = useNow();
  const query = useProduct(route.params.productId);
  const product = query.data;
  const offer = product && findComparableOffer(product.offers, now);
  return (
    <Screen>
      <ScreenHeader title={t('match.title')} left={<BackButton />} />
      {query.isPending && <ProductRowSkeleton rowCount={1} />}
      {query.isLoadingError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {product && !offer && (
        <EmptyState
          icon="scale-unbalanced"
          title={t('noComparison')}
          message={t('noComparisonMessage')}
          action={{
            label: t('showOffers'),
            onPress: () =>
              navigation.popTo('Product', { productId: product.id }),
          }}
        />
      )}
      {product && offer && (
        <>
          <OutdatedBanner hasRefreshFailed={query.isRefetchError} />
          <ScreenContent>
            <OfferProof product={product} offer={offer} now={now} />
          </ScreenContent>
          <ActionBar>
            <GoToStoreButton
              variant="secondary"
              label={t('match.openPage')}
              destination={offer}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
