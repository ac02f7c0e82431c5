import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useFormSubmit,
  type FormSubmit,
} from '../../../libs/hooks/useFormSubmit';
import { useToast } from '../../../libs/hooks/useToast';
import { useCuratorNavigation, useRefreshCatalog } from '../hooks';

export interface Editor extends FormSubmit {
  isConfirmingDiscard: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

export interface SaveResult {
  message: string;
  /** Replaces going back. */
  openNextScreen?: () => void;
}

/**
 * Submits a form and closes its screen; a null result keeps it open. Leaving with unsaved input
 * asks first, by the header's button, the swipe or Android's back button.
 */
export function useEditor<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<SaveResult | null>,
): Editor {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const showToast = useToast();
  const refreshCatalog = useRefreshCatalog();
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const submission = useFormSubmit(form, async values => {
    const result = await saveValues(values);
    if (result === null) {
      return;
    }
    isSaved.current = true;
    refreshCatalog();
    showToast({ message: result.message });
    if (navigation.isFocused()) {
      (result.openNextScreen ?? navigation.goBack)();
    }
  });

  // The field can be off screen, so the pinned bar points to it.
  const hasFieldError = Object.keys(form.formState.errors).some(
    name => name !== 'root',
  );
  return {
    ...submission,
    formError:
      submission.formError ??
      (hasFieldError ? t('form.checkFields') : undefined),
    isConfirmingDiscard: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  };
}
