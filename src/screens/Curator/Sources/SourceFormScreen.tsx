import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getSource, type SourceResponse } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ConflictSheet } from '../forms/ConflictSheet';
import { EditorLayout } from '../forms/EditorLayout';
import { StoreField, SwitchField, UrlField } from '../forms/fields';
import { OptionField } from '../forms/OptionField';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import {
  DEFAULT_INTERVAL_MINUTES,
  SOURCE_KINDS,
  useSourceForm,
} from './useSourceForm';
import { useSourceLabels } from './useSourceLabels';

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
    <SavedSourceEditor key={sourceId} sourceId={sourceId} />
  ) : (
    <SourceEditor />
  );
}

function SavedSourceEditor({ sourceId }: { sourceId: string }) {
  const { t } = useTranslation('sources');
  const query = useCuratorQuery(['sources', sourceId, 'form'], options =>
    getSource({ ...options, path: { source_id: sourceId } }),
  );
  return (
    <RecordLoader title={t('edit')} query={query}>
      {source => <SourceEditor source={source} />}
    </RecordLoader>
  );
}

function SourceEditor({ source }: { source?: SourceResponse }) {
  const { t } = useTranslation(['common', 'sources', 'curator']);
  const { formatInterval } = useSourceLabels();
  const { form, editor, versions } = useSourceForm(source);
  const { control } = form;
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
      <ConflictSheet
        form={form}
        conflict={versions.conflict}
        labels={{
          url: t('sources:url'),
          interval_minutes: t('sources:interval.label'),
          full_snapshot: t('sources:fullSnapshot'),
        }}
        onClose={versions.closeConflict}
      />
    </EditorLayout>
  );
}
