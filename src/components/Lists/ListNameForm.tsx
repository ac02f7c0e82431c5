import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { DiscardDialog } from '../DiscardDialog';
import { FormTextField } from '../FormTextField';
import type { ListNameFormState } from './useListNameForm';

interface ListNameFormProps {
  form: ListNameFormState;
  submitLabel: string;
}

/** The content of a sheet whose `onClose` is `form.requestClose`. */
export function ListNameForm({ form, submitLabel }: ListNameFormProps) {
  const { t } = useTranslation('lists');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <DiscardDialog
        isVisible={form.isConfirmingDiscard}
        onConfirm={form.confirmDiscard}
        onCancel={form.cancelDiscard}
      />
    </>
  );
}
