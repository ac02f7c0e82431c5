import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useEditErrorMessage } from '../../libs/hooks/useEditError';

interface ListNameFormOptions {
  initialName: string;
  /** The list actions validate the name. Their rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export interface ListNameFormState {
  control: Control<{ name: string }>;
  isSubmitting: boolean;
  isConfirmingDiscard: boolean;
  submitForm: () => void;
  /** Closes at once, or asks first if the name was edited. */
  requestClose: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

export function useListNameForm({
  initialName,
  onSubmit,
  onClose,
}: ListNameFormOptions): ListNameFormState {
  const getMessage = useEditErrorMessage();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({ defaultValues: { name: initialName } });
  const { isDirty, isSubmitting } = form.formState;
  const submitValues = form.handleSubmit(({ name }) =>
    onSubmit(name).catch(error =>
      form.setError('name', { message: getMessage(error) }),
    ),
  );
  return {
    control: form.control,
    isSubmitting,
    isConfirmingDiscard,
    submitForm: () => {
      if (!isSubmitting) {
        void submitValues();
      }
    },
    requestClose: () => (isDirty ? setIsConfirmingDiscard(true) : onClose()),
    confirmDiscard: onClose,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
