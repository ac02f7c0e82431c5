import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Category, Condition } from '../../../api';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/FormTextField';
import { SwitchRow } from '../../../components/ListRow';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { useStoreList } from '../../../libs/hooks/useStoreList';
import { CATEGORIES } from '../../../libs/utils/categories';
import { useCuratorNavigation } from '../hooks';
import { OptionField, type OptionFieldProps } from './OptionField';

const CONDITIONS = [
  'new',
  'open_box',
  'refurbished',
  'used',
] as const satisfies readonly Condition[];
const MAX_TITLE_LENGTH = 300;
const MAX_URL_LENGTH = 2000;

export interface FieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

type PresetOptionProps<Values extends FieldValues, Output> = Omit<
  OptionFieldProps<Values, Output>,
  'label' | 'options'
>;

/** Wraps, since a title from a feed is rarely short enough for one line. */
export function TitleField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('curator');
  return (
    <FormTextField
      label={t('fields.title')}
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      maxLength={MAX_TITLE_LENGTH}
      {...props}
    />
  );
}

export function PriceField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField prefix="$" inputMode="decimal" {...props} />;
}

export function UrlField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_URL_LENGTH}
      {...props}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output, boolean>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}

export function CategoryField<Values extends FieldValues, Output>(
  props: PresetOptionProps<Values, Output>,
) {
  const { t } = useTranslation(['curator', 'catalog']);
  const options = CATEGORIES.map((value: Category) => ({
    value,
    label: t(`catalog:categories.${value}`),
  }));
  return (
    <OptionField {...props} label={t('fields.category')} options={options} />
  );
}

export function ConditionField<Values extends FieldValues, Output>(
  props: PresetOptionProps<Values, Output>,
) {
  const { t } = useTranslation(['curator', 'catalog']);
  const options = CONDITIONS.map(value => ({
    value,
    label: t(`catalog:conditions.${value}`),
  }));
  return (
    <OptionField {...props} label={t('fields.condition')} options={options} />
  );
}

export function StoreField<Values extends FieldValues, Output>(
  props: PresetOptionProps<Values, Output>,
) {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const stores = useStoreList();
  const options = (stores.data ?? []).map(store => ({
    value: store.id,
    label: store.name,
    leading: <StoreAvatar store={store} size="sm" />,
  }));
  return (
    <OptionField
      {...props}
      label={t('fields.store_id')}
      options={options}
      query={stores}
      addAction={{
        label: t('stores.add'),
        onPress: () => navigation.navigate('StoreForm'),
      }}
    />
  );
}
