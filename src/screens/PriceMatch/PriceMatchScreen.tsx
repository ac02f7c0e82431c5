import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ProductResponse } from '../../api';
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
import { useComparableOffer } from '../../libs/hooks/useComparableOffer';
import { useNow } from '../../libs/hooks/useDevice';
import type { StackScreenProps } from '../../types/routes';
import { OfferProof } from './OfferProof';

/** The cheapest comparable offer, laid out for a cashier to read. */
export function PriceMatchScreen({ route }: StackScreenProps<'PriceMatch'>) {
  const { t } = useTranslation('priceCheck');
  const query = useProduct(route.params.productId);
  return (
    <Screen>
      <ScreenHeader title={t('match.title')} left={<BackButton />} />
      {query.isPending && <ProductRowSkeleton rowCount={1} />}
      {query.isLoadingError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {query.data && (
        <>
          <OutdatedBanner hasRefreshFailed={query.isRefetchError} />
          <ComparableOffer product={query.data} />
        </>
      )}
    </Screen>
  );
}

function ComparableOffer({ product }: { product: ProductResponse }) {
  const { t } = useTranslation('priceCheck');
  const navigation =
    useNavigation<StackScreenProps<'PriceMatch'>['navigation']>();
  const now = useNow();
  const offer = useComparableOffer(product);
  if (!offer) {
    return (
      <EmptyState
        icon="scale-unbalanced"
        title={t('noComparison')}
        message={t('noComparisonMessage')}
        action={{
          label: t('showOffers'),
          onPress: () => navigation.popTo('Product', { productId: product.id }),
        }}
      />
    );
  }
  return (
    <>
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
  );
}
