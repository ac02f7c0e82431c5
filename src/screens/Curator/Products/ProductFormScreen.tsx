import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createProduct,
  type Category,
  type ProductPageResponse,
} from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout, FieldPair } from '../forms/EditorLayout';
import { CategoryField } from '../forms/fields';
import { ImageField } from '../forms/ImageField';
import { PageLinkField } from '../forms/PageLinkField';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useEditor } from '../forms/useEditor';
import { usePageFill } from '../forms/usePageFill';

function useProductForm({
  route,
  navigation,
}: CuratorScreenProps<'ProductForm'>) {
  const { t } = useTranslation(['common', 'curator']);
  const client = useApiClient();
  const { requiredText, optionalText, optionalChoice } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        page_url: z.string(),
        image_url: optionalChoice,
        title: requiredText,
        brand: optionalText,
        part_number: optionalText,
        upc: optionalText,
        category: z.custom<Category>(),
      }),
    ),
    defaultValues: {
      page_url: '',
      image_url: null,
      title: '',
      brand: '',
      part_number: '',
      upc: '',
      category: 'other',
    },
  });
  const editor = useEditor(form, async body => {
    const { data } = await createProduct({ client, body });
    const openOffers = () =>
      navigation.replace('Offers', { productId: data.id });
    return {
      message: t('curator:products.saved'),
      openNextScreen: route.params?.shouldOpenOffers ? openOffers : undefined,
    };
  });
  const fillPageValues = usePageFill(form);
  const fillFromPage = (page: ProductPageResponse) => {
    const { title, image_url, brand, part_number, upc, category } = page;
    fillPageValues({ title, image_url, brand, part_number, upc, category });
    return page.product_id ? t('curator:errors.product_exists') : '';
  };
  return { form, editor, fillFromPage };
}

export function ProductFormScreen(props: CuratorScreenProps<'ProductForm'>) {
  const { t } = useTranslation('curator');
  const { form, editor, fillFromPage } = useProductForm(props);
  const { control } = form;
  return (
    <EditorLayout
      title={t('products.add')}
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
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        maxLength={300}
      />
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
