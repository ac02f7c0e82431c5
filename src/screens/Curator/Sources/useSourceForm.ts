import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createSource,
  getSource,
  updateSource,
  type SourceFields,
  type SourceResponse,
} from '../../../api';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useEditor, type SaveResult } from '../forms/useEditor';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useVersionedRecord } from '../forms/useVersionedRecord';
import { useCuratorNavigation } from '../hooks';

export const SOURCE_KINDS = ['deal_feed', 'merchant_feed'] as const;
export const DEFAULT_INTERVAL_MINUTES = 15;

function toSourceValues(source?: SourceResponse) {
  return {
    name: source?.name ?? '',
    kind: source?.kind ?? 'deal_feed',
    url: source?.url ?? '',
    store_id: source?.store_id ?? null,
    full_snapshot: source?.full_snapshot ?? false,
    interval_minutes: source?.interval_minutes ?? DEFAULT_INTERVAL_MINUTES,
  };
}

export function useSourceForm(initialSource: SourceResponse | undefined) {
  const { t } = useTranslation(['common', 'sources']);
  const client = useApiClient();
  const navigation = useCuratorNavigation();
  const { requiredText, optionalText, optionalChoice } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: requiredText,
        kind: z.enum(SOURCE_KINDS),
        url: optionalText,
        store_id: optionalChoice,
        full_snapshot: z.boolean(),
        interval_minutes: z.number(),
      }),
    ),
    defaultValues: toSourceValues(initialSource),
  });
  const versions = useVersionedRecord({
    form,
    initialRecord: initialSource,
    conflictCode: 'source_changed',
    toValues: toSourceValues,
    fetchRecord: id => getSource({ client, path: { source_id: id } }),
  });
  const { record: source } = versions;
  const saveSource = async (body: SourceFields): Promise<SaveResult> => {
    const message = t('sources:saved');
    if (source) {
      await updateSource({
        client,
        path: { source_id: source.id },
        body: { ...body, expected: source },
      });
      return { message };
    }
    const { data } = await createSource({ client, body });
    return {
      message,
      openNextScreen: () => navigation.replace('Source', { sourceId: data.id }),
    };
  };
  const editor = useEditor(form, body =>
    saveSource(body).catch(versions.handleSaveError),
  );
  return { form, editor, versions };
}
