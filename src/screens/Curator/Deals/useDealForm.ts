import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createDeal,
  getCuratorDeal,
  publishDeal,
  updateDeal,
  type Category,
  type Condition,
  type CuratorDeal,
  type DealFields,
  type ProductPageResponse,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { formatPriceInput } from '../../../libs/utils/money';
import type { SaveResult } from '../forms/useEditor';
import { useFieldSchemas, type FieldSchemas } from '../forms/useFieldSchemas';
import { useRecordForm } from '../forms/useRecordForm';
import { usePageFill } from '../forms/usePageFill';
import { useRefreshCatalog } from '../hooks';

function createDealSchema(fields: FieldSchemas) {
  return z.object({
    url: fields.optionalText,
    image_url: fields.optionalChoice,
    title: fields.requiredText,
    store_id: fields.requiredChoice,
    deal_price_cents: fields.requiredPrice,
    list_price_cents: fields.optionalPrice,
    product_id: fields.optionalChoice,
    coupon_code: fields.optionalText,
    category: z.custom<Category | null>(),
    condition: z.custom<Condition>(),
    note: z.string(),
    source_site: fields.optionalText,
    starts_at: fields.optionalChoice,
    expires_at: fields.optionalChoice,
    local: z.boolean(),
    location_id: fields.optionalChoice,
    featured: z.boolean(),
  });
}

export function fetchDeal(client: Client, id: string) {
  return getCuratorDeal({ client, path: { deal_id: id } });
}

function toDealValues(
  deal?: CuratorDeal,
): z.input<ReturnType<typeof createDealSchema>> {
  return {
    url: deal?.url ?? '',
    image_url: deal?.image_url ?? null,
    title: deal?.title ?? '',
    store_id: deal?.store_id ?? null,
    deal_price_cents: formatPriceInput(deal?.deal_price_cents),
    list_price_cents: formatPriceInput(deal?.list_price_cents),
    product_id: deal?.product_id ?? null,
    coupon_code: deal?.coupon_code ?? '',
    category: deal?.category ?? null,
    condition: deal?.condition ?? 'new',
    note: deal?.note ?? '',
    source_site: deal?.source_site ?? '',
    starts_at: deal?.starts_at ?? null,
    expires_at: deal?.expires_at ?? null,
    local: deal?.local ?? false,
    location_id: deal?.location_id ?? null,
    featured: deal?.featured ?? false,
  };
}

export type DealForm = ReturnType<typeof useDealForm>['editor']['form'];

export function useDealForm(initialDeal: CuratorDeal | undefined) {
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const refreshCatalog = useRefreshCatalog();
  const shouldPublish = useRef(false);
  const wasPublished = !!initialDeal?.published_at;
  const fieldSchemas = useFieldSchemas(
    () => wasPublished || shouldPublish.current,
  );
  const editor = useRecordForm({
    schema: createDealSchema(fieldSchemas),
    initialRecord: initialDeal,
    conflictCode: 'deal_changed',
    toValues: toDealValues,
    fetchRecord: fetchDeal,
    saveRecord: saveDeal,
  });
  const { form, record: deal } = editor;

  async function saveFields(fields: DealFields): Promise<CuratorDeal> {
    if (deal && !form.formState.isDirty) {
      return deal;
    }
    const { data } = deal
      ? await updateDeal({
          client,
          path: { deal_id: deal.id },
          body: { ...fields, version: deal.version },
        })
      : await createDeal({ client, body: fields });
    // If publishing fails next, the form stays open on the saved deal.
    editor.adoptRecord(data);
    refreshCatalog();
    return data;
  }

  async function saveDeal(fields: DealFields): Promise<SaveResult> {
    const { id, version, state } = await saveFields(fields);
    if (!shouldPublish.current) {
      return {
        message: t(state === 'draft' ? 'deals.draftSaved' : 'deals.saved'),
      };
    }
    await publishDeal({ client, path: { deal_id: id }, query: { version } });
    return { message: t('deals.publish.done') };
  }

  const submitDeal = (intent: 'save' | 'publish') => {
    if (!editor.isSubmitting) {
      shouldPublish.current = intent === 'publish';
      editor.submitForm();
    }
  };
  const fillPageValues = usePageFill(form);
  const fillFromPage = (page: ProductPageResponse): string => {
    const previousStoreId = form.getValues('store_id');
    fillPageValues({
      url: page.url,
      title: page.title,
      image_url: page.image_url,
      store_id: page.store_id,
      product_id: page.product_id,
      category: page.category,
      condition: page.condition,
      deal_price_cents: formatPriceInput(page.deal_price_cents),
      list_price_cents: formatPriceInput(page.list_price_cents),
    });
    if (form.getValues('store_id') !== previousStoreId) {
      form.setValue('location_id', null, { shouldDirty: true });
    }
    const notices = [
      page.price_problem && t(`page.${page.price_problem}`),
      page.in_stock === false && t('page.outOfStock'),
      !page.store_id && t('page.unknownStore', { name: page.store_name }),
    ];
    return notices.filter(Boolean).join(' ');
  };

  return {
    editor,
    submitDeal,
    fillFromPage,
    isPublishing: editor.isSubmitting && shouldPublish.current,
  };
}
