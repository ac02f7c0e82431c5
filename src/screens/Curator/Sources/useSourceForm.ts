import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createSource,
  getSource,
  updateSource,
  type SourceResponse,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useRecordForm } from '../forms/useRecordForm';
import { useCuratorNavigation } from '../hooks';

export const SOURCE_KINDS = ['deal_feed', 'merchant_feed'] as const;
export const DEFAULT_INTERVAL_MINUTES = 15;

export function fetchSource(client: Client, id: string) {
  return getSource({ client, path: { source_id: id } });
}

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
  const { t } = useTranslation('sources');
  const client = useApiClient();
  const navigation = useCuratorNavigation();
  const { requiredText, optionalText, optionalChoice } = useFieldSchemas();
  return useRecordForm({
    schema: z.object({
      name: requiredText,
      kind: z.enum(SOURCE_KINDS),
      url: optionalText,
      store_id: optionalChoice,
      full_snapshot: z.boolean(),
      interval_minutes: z.number(),
    }),
    initialRecord: initialSource,
    conflictCode: 'source_changed',
    toValues: toSourceValues,
    fetchRecord: fetchSource,
    async saveRecord(body, source) {
      const message = t('saved');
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
        openNextScreen: () =>
          navigation.replace('Source', { sourceId: data.id }),
      };
    },
  });
}
