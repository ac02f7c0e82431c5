import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { FormError } from '../FormError';
import { FormTextField } from '../FormTextField';
import { useZipForm } from './useZipForm';

interface ZipFormProps {
  submitLabel: string;
  onChosen?: () => void;
}

export function ZipForm({ submitLabel, onChosen }: ZipFormProps) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  const { control, submitForm, isSubmitting, formError } = useZipForm(onChosen);
  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="zip"
        label={t('area.zipField')}
        inputMode="numeric"
        autoComplete="postal-code"
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  form: { gap: spacing.md },
}));
