import { useTranslation } from 'react-i18next';

import { ContentWidth } from '../../../components/ContentWidth';
import { EmptyState } from '../../../components/EmptyState';
import { ProductRow, ProductRowSkeleton } from '../../../components/ProductRow';
import { useCuratorNavigation } from '../hooks';
import { RecordList } from '../lists/RecordList';
import { ProductSearchField } from './ProductSearchField';
import { useProductSearch } from './useProductSearch';

export function ProductsSection() {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const search = useProductSearch();
  const openOffers = (product: { id: string }) =>
    navigation.navigate('Offers', { productId: product.id });
  const addProduct = {
    label: t('products.add'),
    onPress: () =>
      navigation.navigate('ProductForm', { shouldOpenOffers: true }),
  };
  return (
    <>
      <ContentWidth>
        <ProductSearchField search={search} onScan={openOffers} />
      </ContentWidth>
      {search.isIdle ? (
        <EmptyState
          icon="package-variant-closed"
          title={t('products.idle.title')}
          message={t('products.idle.message')}
          action={addProduct}
        />
      ) : (
        <RecordList
          list={search.list}
          renderRow={product => (
            <ProductRow product={product} onPress={openOffers} />
          )}
          RowSkeleton={ProductRowSkeleton}
          addAction={addProduct}
          emptyState={{
            icon: 'magnify',
            ...t('products.empty', { returnObjects: true }),
          }}
        />
      )}
    </>
  );
}
