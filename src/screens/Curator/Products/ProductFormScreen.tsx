import { useTranslation } from 'react-i18next';

import type { CuratorProduct } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout, FieldPair } from '../forms/EditorLayout';
import { CategoryField, TitleField } from '../forms/fields';
import { FormLoader } from '../forms/FormLoader';
import { ImageField } from '../forms/ImageField';
import { PageLinkField } from '../forms/PageLinkField';
import { fetchProduct, useProductForm } from './useProductForm';

export function ProductFormScreen({
  route,
}: CuratorScreenProps<'ProductForm'>) {
  const { t } = useTranslation('curator');
  const { productId, shouldOpenOffers = false } = route.params ?? {};
  return (
    <FormLoader
      title={t('products.edit')}
      recordId={productId}
      fetchRecord={fetchProduct}
    >
      {product => (
        <ProductEditor product={product} shouldOpenOffers={shouldOpenOffers} />
      )}
    </FormLoader>
  );
}

interface ProductEditorProps {
  product?: CuratorProduct;
  shouldOpenOffers: boolean;
}

function ProductEditor({ product, shouldOpenOffers }: ProductEditorProps) {
  const { t } = useTranslation('curator');
  const { editor, fillFromPage } = useProductForm(product, shouldOpenOffers);
  const { form } = editor;
  const { control } = form;
  return (
    <EditorLayout
      title={t(product ? 'products.edit' : 'products.add')}
      editor={editor}
      imageHeader={
        <ImageField control={control} name="image_url" kind="photo" />
      }
    >
      <PageLinkField
        control={control}
        name="page_url"
        label={t('fields.url')}
        isFormBlank={() =>
          !form.getValues(['title', 'image_url']).some(Boolean)
        }
        onPageRead={fillFromPage}
      />
      <TitleField control={control} name="title" />
      <FieldPair>
        <FormTextField
          control={control}
          name="brand"
          label={t('fields.brand')}
          maxLength={200}
        />
        <FormTextField
          control={control}
          name="part_number"
          label={t('fields.part_number')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={200}
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="upc"
        label={t('fields.upc')}
        hint={t('products.upcHint')}
        inputMode="numeric"
        maxLength={40}
      />
      <CategoryField control={control} name="category" />
    </EditorLayout>
  );
}
