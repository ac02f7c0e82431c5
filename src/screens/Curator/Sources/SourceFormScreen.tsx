import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SourceResponse } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout } from '../forms/EditorLayout';
import { StoreField, SwitchField, UrlField } from '../forms/fields';
import { FormLoader } from '../forms/FormLoader';
import { OptionField } from '../forms/OptionField';
import {
  DEFAULT_INTERVAL_MINUTES,
  SOURCE_KINDS,
  fetchSource,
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
  const { t } = useTranslation('sources');
  return (
    <FormLoader
      title={t('edit')}
      recordId={route.params?.sourceId}
      fetchRecord={fetchSource}
    >
      {source => <SourceEditor source={source} />}
    </FormLoader>
  );
}

function SourceEditor({ source }: { source?: SourceResponse }) {
  const { t } = useTranslation(['common', 'sources', 'curator']);
  const { formatInterval } = useSourceLabels();
  const editor = useSourceForm(source);
  const { control } = editor.form;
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
      fieldLabels={{
        url: t('sources:url'),
        interval_minutes: t('sources:interval.label'),
        full_snapshot: t('sources:fullSnapshot'),
      }}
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
