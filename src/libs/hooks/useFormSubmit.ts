import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getFieldErrors } from '../../services/http.service';
import { useErrorMessage } from './useErrorMessage';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  formError: string | undefined;
}

/** Validates `form` and calls `sendValues`. A server error appears beside the field that it names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
): FormSubmit {
  const getErrorMessage = useErrorMessage();
  // The keyboard's return key stays enabled during a request.
  const isRequestPending = useRef(false);

  const showError = (error: unknown) => {
    const message = getErrorMessage(error);
    const field = getFieldErrors(error)[0]?.field;
    if (field && field in form.getValues()) {
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  };

  return {
    isSubmitting: form.formState.isSubmitting,
    formError: form.formState.errors.root?.message,
    async submitForm() {
      if (isRequestPending.current) {
        return;
      }
      isRequestPending.current = true;
      await form.handleSubmit(values => sendValues(values).catch(showError))();
      isRequestPending.current = false;
    },
  };
}
