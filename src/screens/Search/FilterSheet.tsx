import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createStyles, spacing } from '../../libs/theme';
import { CATEGORIES } from '../../libs/utils/categories';
import {
  SEARCH_SORTS,
  type SearchFilters,
} from '../../libs/utils/searchCriteria';
import { useFilterForm } from './useFilterForm';

const PRICE_FIELDS = ['min', 'max'] as const;

interface FilterSheetProps {
  /** The form's initial values. */
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'catalog']);
  const { control, resetForm, submitForm } = useFilterForm(
    filters,
    newFilters => {
      onApply(newFilters);
      onClose();
    },
  );
  const sort = useController({ control, name: 'sort' }).field;
  const category = useController({ control, name: 'category' }).field;

  return (
    <BottomSheet
      isVisible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={resetForm}
          />
          <Button
            label={t('filters.apply')}
            onPress={() => submitForm()}
            style={styles.fill}
          />
        </>
      }
    >
      <Section title={t('filters.sort')}>
        <SegmentedControl
          label={t('filters.sort')}
          options={SEARCH_SORTS.map(value => ({
            value,
            label: t(`filters.sorts.${value}`),
          }))}
          value={sort.value}
          onChange={sort.onChange}
        />
      </Section>
      {/* Above the categories, so that the fields stay in view with the keyboard open. */}
      <Section title={t('filters.priceHeading')}>
        <View style={styles.priceFields}>
          {PRICE_FIELDS.map(name => (
            <View key={name} style={styles.fill}>
              <FormTextField
                control={control}
                name={name}
                label={t(`filters.${name}`)}
                prefix="$"
                placeholder={t('filters.anyPrice')}
                inputMode="decimal"
                onSubmitEditing={() => submitForm()}
              />
            </View>
          ))}
        </View>
      </Section>
      <Section title={t('filters.category')}>
        <ChipGroup>
          {[null, ...CATEGORIES].map(value => (
            <Chip
              key={value ?? 'all'}
              role="radio"
              label={
                value
                  ? t(`catalog:categories.${value}`)
                  : t('filters.allCategories')
              }
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </ChipGroup>
      </Section>
    </BottomSheet>
  );
}

const useStyles = createStyles(() => ({
  priceFields: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
}));
