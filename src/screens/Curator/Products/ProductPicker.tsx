import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { ProductImage } from '../../../components/ProductImage';
import { ProductRow, ProductRowSkeleton } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useProduct } from '../../../libs/hooks/useCatalog';
import { avatarSizes, createStyles, spacing } from '../../../libs/theme';
import { PickerField } from '../forms/PickerField';
import { useCuratorNavigation } from '../hooks';
import { ProductSearchField } from './ProductSearchField';
import { useProductSearch, type ProductSearch } from './useProductSearch';

interface PickedProduct {
  id: string;
  title: string;
}

interface ProductPickerProps {
  productId: string | null;
  onChange: (product: PickedProduct | null) => void;
}

export function ProductPicker({ productId, onChange }: ProductPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const product = useProduct(productId).data;
  const search = useProductSearch();
  const [isOpen, setIsOpen] = useState(false);
  const selectProduct = (selectedProduct: PickedProduct) => {
    setIsOpen(false);
    onChange(selectedProduct);
  };
  const addProduct = () => {
    setIsOpen(false);
    navigation.navigate('ProductForm');
  };
  return (
    <>
      <PickerField
        label={t('fields.product_id')}
        icon="magnify"
        value={productId ? (product?.title ?? t('products.linked')) : undefined}
        placeholder={t('products.pick')}
        hint={t('products.pickerHint')}
        leading={
          product && (
            <ProductImage url={product.image_url} size={avatarSizes.md} />
          )
        }
        onPress={() => setIsOpen(true)}
        onClear={productId ? () => onChange(null) : undefined}
      />
      <BottomSheet
        title={t('fields.product_id')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('products.add')}
            style={styles.addButton}
            onPress={addProduct}
          />
        }
      >
        <View style={styles.fullWidth}>
          <ProductSearchField search={search} onScan={selectProduct} />
          <PickerResults search={search} onSelect={selectProduct} />
        </View>
      </BottomSheet>
    </>
  );
}

function PickerResults({
  search: { list, isIdle },
  onSelect,
}: {
  search: ProductSearch;
  onSelect: (product: PickedProduct) => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  if (isIdle || list.state.status === 'empty') {
    return (
      <Text color="textMuted" align="center" style={styles.message}>
        {t(isIdle ? 'products.pickerIdle' : 'products.empty.message')}
      </Text>
    );
  }
  switch (list.state.status) {
    case 'loading':
      return <ProductRowSkeleton rowCount={3} />;
    case 'error':
      return <ErrorState error={list.state.error} onRetry={list.state.retry} />;
    case 'ready':
      return list.state.items.map(product => (
        <ProductRow key={product.id} product={product} onPress={onSelect} />
      ));
  }
}

const useStyles = createStyles(() => ({
  // The search field and the rows bring their own gutters.
  fullWidth: {
    marginHorizontal: -spacing.detailGutter,
    marginTop: -spacing.md,
  },
  message: { padding: spacing.xxl },
  addButton: { flex: 1 },
}));
