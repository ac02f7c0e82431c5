import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { DetailError } from '../../components/DetailError';
import { LayoutLock } from '../../components/LayoutLock';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { RefreshControl } from '../../components/RefreshControl';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareButton } from '../../components/ShareButton';
import { useProduct } from '../../libs/hooks/useCatalog';
import { useOpenedNotification } from '../../libs/hooks/useNotifications';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import type { StackScreenProps } from '../../types/routes';
import { NotifiedPrice } from './NotifiedPrice';
import { OfferList } from './OfferList';
import { ProductLayout } from './ProductLayout';
import { ProductSkeleton } from './ProductSkeleton';
import { ShelfPriceCheck } from './ShelfPriceCheck';

export function ProductScreen({ route }: StackScreenProps<'Product'>) {
  const { t } = useTranslation('product');
  const {
    data: product,
    error,
    isPending,
    isLoadingError,
    isRefetchError,
    refetch,
  } = useProduct(route.params.productId);
  const pullToRefresh = usePullToRefresh(refetch);
  useOpenedNotification(route.params.notificationId, refetch);
  useScreenTitle(product?.title);
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        left={<BackButton />}
        right={product && <ShareButton collection="products" item={product} />}
      />
      {isPending && <ProductSkeleton />}
      {isLoadingError && (
        <DetailError
          error={error}
          notFoundTitle={t('notFound.title')}
          notFoundMessage={t('notFound.message')}
          onRetry={refetch}
        />
      )}
      {product && (
        <LayoutLock>
          <OutdatedBanner hasRefreshFailed={isRefetchError} />
          <ProductLayout
            product={product}
            refreshControl={<RefreshControl {...pullToRefresh} />}
          >
            <NotifiedPrice
              product={product}
              notifiedPriceCents={route.params.notifiedPriceCents}
            />
            {route.params.from === 'scan' && (
              <ShelfPriceCheck product={product} />
            )}
            <OfferList product={product} />
          </ProductLayout>
        </LayoutLock>
      )}
    </Screen>
  );
}
