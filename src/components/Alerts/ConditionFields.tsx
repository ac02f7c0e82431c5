import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, spacing } from '../../libs/theme';
import { suggestTarget } from '../../libs/utils/alerts';
import { formatPriceInput } from '../../libs/utils/money';
import { formatDate } from '../../libs/utils/time';
import { Banner } from '../Banner';
import { Chip, ChipGroup } from '../Chip';
import { FormTextField } from '../FormTextField';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { TargetHistory } from './TargetHistory';
import type { AlertForm } from './useAlertForm';

const MODES = ['target', 'drop'] as const;
const SUGGESTED_PERCENTS = [5, 10];

interface FieldsProps {
  form: AlertForm;
}

/** A target price or any drop. */
export function TargetFields({ form }: FieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation('alerts');
  return (
    <View style={styles.fields}>
      <Controller
        control={form.control}
        name="mode"
        render={({ field }) => (
          <SegmentedControl
            label={t('form.mode')}
            options={MODES.map(value => ({
              value,
              label: t(`form.modes.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {form.values.mode === 'drop' ? (
        <Text color="textMuted">{t('form.dropNote')}</Text>
      ) : (
        <>
          <PriceField form={form} label={t('form.target')} />
          <TargetSuggestions form={form} />
          <TargetHistory preview={form.preview} />
        </>
      )}
    </View>
  );
}

/** The price paid, for a watch after buying. */
export function PaidPriceFields({ form }: FieldsProps) {
  const { t } = useTranslation('alerts');
  const date = formatDate(form.watchEndsAt, useNow());
  return (
    <>
      <PriceField
        form={form}
        label={t('watch.paid')}
        hint={t('watch.paidHint')}
      />
      <Banner
        tone="neutral"
        icon="cash-refund"
        title={t('watch.note', { date })}
        message={t('watch.noteMessage')}
      />
    </>
  );
}

function PriceField({
  form,
  ...props
}: FieldsProps & { label: string; hint?: string }) {
  return (
    <FormTextField
      {...props}
      control={form.control}
      name="price"
      prefix="$"
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}

function TargetSuggestions({ form }: FieldsProps) {
  const { t } = useTranslation('alerts');
  const { offer, lowest_price_cents: lowestCents } = form.preview.data ?? {};
  if (!offer) {
    return null;
  }
  const suggestions = SUGGESTED_PERCENTS.map(percent => ({
    label: t('form.suggestion', { percent }) as string,
    cents: suggestTarget(offer.price_cents, percent),
  }));
  if (lowestCents && lowestCents < offer.price_cents) {
    suggestions.push({ label: t('form.lowest'), cents: lowestCents });
  }
  return (
    <ChipGroup>
      {suggestions.map(({ label, cents }) => (
        <Chip
          key={label}
          label={label}
          isSelected={form.values.price === formatPriceInput(cents)}
          onPress={() => form.setPrice(cents)}
        />
      ))}
    </ChipGroup>
  );
}

const useStyles = createStyles(() => ({ fields: { gap: spacing.sm } }));
