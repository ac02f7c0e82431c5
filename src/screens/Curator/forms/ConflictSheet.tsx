import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { createStyles, sizes } from '../../../libs/theme';
import { OptionRow } from './OptionRow';
import { useValueLabel } from './useValueLabel';
import type { FieldChange } from './useVersionedRecord';

interface ConflictSheetProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  conflict: FieldChange<Values>[] | null;
  labels?: Record<string, string>;
  onClose: () => void;
}

/** Shows what someone else changed, with a choice for each field that both edited. */
export function ConflictSheet<Values extends FieldValues, Output>({
  form,
  conflict,
  labels,
  onClose,
}: ConflictSheetProps<Values, Output>) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  return (
    <BottomSheet
      title={t('conflict.title')}
      isVisible={conflict !== null}
      onClose={onClose}
      footer={
        <Button
          label={t('conflict.continue')}
          style={styles.button}
          onPress={onClose}
        />
      }
    >
      <Text color="textMuted">{t('conflict.message')}</Text>
      {conflict?.map(change => (
        <ChangedField
          key={change.name}
          form={form}
          change={change}
          label={
            labels?.[change.name] ??
            t(`fields.${change.name as string}`, { defaultValue: '' })
          }
        />
      ))}
    </BottomSheet>
  );
}

function ChangedField<Values extends FieldValues, Output>({
  form,
  change: { name, ownValue, theirValue, isContested },
  label: fieldLabel,
}: Pick<ConflictSheetProps<Values, Output>, 'form'> & {
  change: FieldChange<Values>;
  label: string;
}) {
  const { t } = useTranslation('curator');
  const currentValue = useWatch({ control: form.control, name });
  const ownLabel = useValueLabel(name, ownValue);
  const theirLabel = useValueLabel(name, theirValue);
  const choices = [
    { value: ownValue, label: ownLabel, detail: t('conflict.own') },
    { value: theirValue, label: theirLabel, detail: t('conflict.theirs') },
  ];
  return (
    <View>
      <Text role="heading" aria-level={2} variant="footnote" weight="semibold">
        {fieldLabel}
      </Text>
      {isContested ? (
        choices.map(({ value, label, detail }) => (
          <OptionRow
            key={detail}
            label={label}
            detail={detail}
            leading={
              (name === 'image_url' || name === 'logo_url') && (
                <ProductImage url={value} size={sizes.touchTarget} />
              )
            }
            isSelected={value === currentValue}
            onPress={() => form.setValue(name, value, { shouldDirty: true })}
          />
        ))
      ) : (
        <ListRow title={theirLabel} subtitle={t('conflict.applied')} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
