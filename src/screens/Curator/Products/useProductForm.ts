import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createProduct,
  getCuratorProduct,
  updateProduct,
  type Category,
  type CuratorProduct,
  type ProductPageResponse,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { usePageFill } from '../forms/usePageFill';
import { useRecordForm } from '../forms/useRecordForm';
import { useCuratorNavigation } from '../hooks';

export function fetchProduct(client: Client, id: string) {
  return getCuratorProduct({ client, path: { product_id: id } });
}

function toProductValues(product?: CuratorProduct) {
  return {
    page_url: '',
    image_url: product?.image_url ?? null,
    title: product?.title ?? '',
    brand: product?.brand ?? '',
    part_number: product?.part_number ?? '',
    upc: product?.upc ?? '',
    category: product?.category ?? 'other',
  };
}

export function useProductForm(
  initialProduct: CuratorProduct | undefined,
  shouldOpenOffers: boolean,
) {
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const navigation = useCuratorNavigation();
  const { requiredText, optionalText, optionalChoice } = useFieldSchemas();
  const editor = useRecordForm({
    schema: z.object({
      page_url: z.string(),
      image_url: optionalChoice,
      title: requiredText,
      brand: optionalText,
      part_number: optionalText,
      upc: optionalText,
      category: z.custom<Category>(),
    }),
    initialRecord: initialProduct,
    conflictCode: 'product_changed',
    toValues: toProductValues,
    fetchRecord: fetchProduct,
    async saveRecord(body, product) {
      const { data } = await (product
        ? updateProduct({
            client,
            path: { product_id: product.id },
            body: { ...body, expected: product },
          })
        : createProduct({ client, body }));
      const openOffers = () =>
        navigation.replace('Offers', { productId: data.id });
      return {
        message: t('products.saved'),
        openNextScreen: shouldOpenOffers ? openOffers : undefined,
      };
    },
  });
  const fillPageValues = usePageFill(editor.form);
  const fillFromPage = (page: ProductPageResponse) => {
    const { title, image_url, brand, part_number, upc, category } = page;
    fillPageValues({ title, image_url, brand, part_number, upc, category });
    const isOtherProduct =
      page.product_id && page.product_id !== initialProduct?.id;
    return isOtherProduct ? t('errors.product_exists') : '';
  };
  return { editor, fillFromPage };
}
