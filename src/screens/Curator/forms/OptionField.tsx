import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { createStyles, sizes } from '../../../libs/theme';
import { joinLabel } from '../../../libs/utils/text';
import type { FieldProps } from './fields';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';

const MAX_UNFILTERED_COUNT = 10;
const MAX_VISIBLE_COUNT = 50;

type OptionValue = string | number;

interface Option {
  value: OptionValue;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface OptionFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output, OptionValue | null> {
  options: Option[];
  /** The request that supplies `options`. */
  query?: UseQueryResult<unknown>;
  /** Makes the field optional, and says what no choice means. */
  emptyLabel?: string;
  addAction?: { label: string; onPress: () => void };
  onSelect?: () => void;
}

/** One choice from a bottom sheet. */
export function OptionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  query,
  emptyLabel,
  addAction,
  onSelect,
}: OptionFieldProps<Values, Output>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  const selectValue = (value: OptionValue | null) => {
    setIsOpen(false);
    if (value !== field.value) {
      field.onChange(value);
      onSelect?.();
    }
  };
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        value={selectedOption?.label}
        leading={selectedOption?.leading}
        placeholder={emptyLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={
          emptyLabel && selectedOption ? () => selectValue(null) : undefined
        }
      />
      <BottomSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          addAction && (
            <Button
              variant="secondary"
              icon="plus"
              label={addAction.label}
              style={styles.addButton}
              onPress={() => {
                setIsOpen(false);
                addAction.onPress();
              }}
            />
          )
        }
      >
        <OptionList
          options={options}
          query={query}
          selectedOption={selectedOption}
          onSelect={selectValue}
        />
      </BottomSheet>
    </>
  );
}

interface OptionListProps {
  options: Option[];
  query: UseQueryResult<unknown> | undefined;
  selectedOption: Option | undefined;
  onSelect: (value: OptionValue) => void;
}

function OptionList({
  options,
  query,
  selectedOption,
  onSelect,
}: OptionListProps) {
  const { t } = useTranslation('curator');
  const [filter, setFilter] = useState('');
  if (query?.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.stateIcon} />
      </Skeleton>
    );
  }
  if (query?.isLoadingError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  const matches = options.filter(option =>
    joinLabel(option.label, option.detail)
      .toLowerCase()
      .includes(filter.trim().toLowerCase()),
  );
  return (
    <>
      {options.length > MAX_UNFILTERED_COUNT && (
        <TextField
          label={t('form.filter')}
          value={filter}
          autoCorrect={false}
          onChangeText={setFilter}
        />
      )}
      <View>
        {matches.slice(0, MAX_VISIBLE_COUNT).map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            leading={option.leading}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="textMuted">{t('form.noOptions')}</Text>
      )}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text color="textMuted">{t('form.moreOptions')}</Text>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ addButton: { flex: 1 } }));
