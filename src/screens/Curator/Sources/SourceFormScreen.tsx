import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createSource, updateSource, type SourceResponse } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout } from '../forms/EditorLayout';
import { StoreField, SwitchField, UrlField } from '../forms/fields';
import { OptionField } from '../forms/OptionField';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useEditor } from '../forms/useEditor';
import { useCuratorNavigation } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { useSource } from './useSource';
import { useSourceLabels } from './useSourceLabels';

const SOURCE_KINDS = ['deal_feed', 'merchant_feed'] as const;
const DEFAULT_INTERVAL_MINUTES = 15;
const INTERVAL_CHOICES_MINUTES = [
  5,
  DEFAULT_INTERVAL_MINUTES,
  30,
  60,
  360,
  1440,
];

export function SourceFormScreen({ route }: CuratorScreenProps<'SourceForm'>) {
  const sourceId = route.params?.sourceId;
  return sourceId ? (
    <SavedSourceEditor sourceId={sourceId} />
  ) : (
    <SourceEditor />
  );
}

function SavedSourceEditor({ sourceId }: { sourceId: string }) {
  const { t } = useTranslation('sources');
  return (
    <RecordLoader title={t('edit')} query={useSource(sourceId)}>
      {({ source }) => <SourceEditor source={source} />}
    </RecordLoader>
  );
}

function useSourceForm(source: SourceResponse | undefined) {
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
    defaultValues: {
      name: source?.name ?? '',
      kind: source?.kind ?? 'deal_feed',
      url: source?.url ?? '',
      store_id: source?.store_id ?? null,
      full_snapshot: source?.full_snapshot ?? false,
      interval_minutes: source?.interval_minutes ?? DEFAULT_INTERVAL_MINUTES,
    },
  });
  const editor = useEditor(form, async body => {
    const message = t('sources:saved');
    if (source) {
      await updateSource({ client, path: { source_id: source.id }, body });
      return { message };
    }
    const { data } = await createSource({ client, body });
    return {
      message,
      openNextScreen: () => navigation.replace('Source', { sourceId: data.id }),
    };
  });
  return { control: form.control, editor };
}

function SourceEditor({ source }: { source?: SourceResponse }) {
  const { t } = useTranslation(['common', 'sources', 'curator']);
  const { formatInterval } = useSourceLabels();
  const { control, editor } = useSourceForm(source);
  const [kind, interval] = useWatch({
    control,
    name: ['kind', 'interval_minutes'],
  });
  const intervals = [...new Set([...INTERVAL_CHOICES_MINUTES, interval])].sort(
    (left, right) => left - right,
  );
  return (
    <EditorLayout
      title={t(source ? 'sources:edit' : 'sources:add')}
      editor={editor}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('curator:fields.name')}
        autoCapitalize="words"
        maxLength={60}
      />
      {!source && (
        <OptionField
          control={control}
          name="kind"
          label={t('sources:kind')}
          hint={t(`sources:kinds.${kind}.detail`)}
          options={SOURCE_KINDS.map(value => ({
            value,
            ...t(`sources:kinds.${value}`, { returnObjects: true }),
          }))}
        />
      )}
      <UrlField
        control={control}
        name="url"
        label={t('sources:url')}
        hint={t('sources:urlHint')}
      />
      <OptionField
        control={control}
        name="interval_minutes"
        label={t('sources:interval.label')}
        options={intervals.map(value => ({
          value,
          label: formatInterval(value),
        }))}
      />
      {kind === 'merchant_feed' && (
        <>
          <StoreField control={control} name="store_id" />
          <SwitchField
            control={control}
            name="full_snapshot"
            label={t('sources:fullSnapshot')}
            hint={t('sources:fullSnapshotHint')}
          />
        </>
      )}
    </EditorLayout>
  );
}
