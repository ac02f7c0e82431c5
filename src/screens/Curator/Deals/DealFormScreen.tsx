import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CuratorDeal } from '../../../api';
import { Banner } from '../../../components/Banner';
import type { ButtonProps } from '../../../components/Button';
import { useProduct } from '../../../libs/hooks/useCatalog';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout } from '../forms/EditorLayout';
import { FormLoader } from '../forms/FormLoader';
import { ImageField } from '../forms/ImageField';
import { PageLinkField } from '../forms/PageLinkField';
import { DetailFields, MainFields, ScheduleFields } from './DealFieldGroups';
import { DealOrigins } from './DealOrigins';
import { DealPreview } from './DealPreview';
import { fetchDeal, useDealForm } from './useDealForm';

export function DealFormScreen({ route }: CuratorScreenProps<'DealForm'>) {
  const { t } = useTranslation('curator');
  return (
    <FormLoader
      title={t('deals.edit')}
      recordId={route.params?.dealId}
      fetchRecord={fetchDeal}
    >
      {deal => <DealEditor initialDeal={deal} />}
    </FormLoader>
  );
}

function DealEditor({ initialDeal }: { initialDeal?: CuratorDeal }) {
  const { t } = useTranslation(['curator', 'catalog', 'common']);
  const { editor, submitDeal, fillFromPage, isPublishing } =
    useDealForm(initialDeal);
  const { form, record: deal } = editor;
  const { control } = form;
  const product = useProduct(useWatch({ control, name: 'product_id' })).data;
  const state = deal?.state ?? 'draft';

  const saveButton: ButtonProps = {
    label: t(state === 'draft' ? 'deals.saveDraft' : 'common:actions.save'),
    variant: state === 'live' ? 'primary' : 'secondary',
    isLoading: editor.isSubmitting && !isPublishing,
    onPress: () => submitDeal('save'),
  };
  const publishButton: ButtonProps = {
    label: t(state === 'draft' ? 'deals.publish.label' : 'deals.publish.again'),
    isLoading: isPublishing,
    onPress: () => submitDeal('publish'),
  };
  return (
    <EditorLayout
      title={t(initialDeal ? 'deals.edit' : 'deals.add')}
      editor={editor}
      buttons={state === 'live' ? [saveButton] : [saveButton, publishButton]}
      imageHeader={
        <ImageField
          control={control}
          name="image_url"
          kind="photo"
          fallbackUrl={product?.image_url}
        />
      }
    >
      {state === 'live' && deal?.price_changed && (
        <Banner
          tone="danger"
          icon="trending-up"
          title={t('catalog:priceChanged')}
          message={t('deals.flagMessage')}
        />
      )}
      {state === 'expired' && (
        <Banner
          icon="clock-alert-outline"
          title={t('catalog:expired')}
          message={t('deals.expiredMessage')}
        />
      )}
      <PageLinkField
        control={control}
        name="url"
        label={t('fields.url')}
        isFormBlank={() =>
          !form
            .getValues(['title', 'deal_price_cents', 'image_url'])
            .some(Boolean)
        }
        onPageRead={fillFromPage}
      />
      <MainFields form={form} />
      <DealPreview form={form} product={product} />
      {initialDeal && <DealOrigins dealId={initialDeal.id} />}
      <DetailFields form={form} />
      <ScheduleFields form={form} />
    </EditorLayout>
  );
}
