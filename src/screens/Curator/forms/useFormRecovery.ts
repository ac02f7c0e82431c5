import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useStores } from '../../../libs/hooks/useDependencies';
import type { CuratorParameters } from '../../../types/curatorRoutes';
import { getEditedValues, setEditedValues } from './formValues';

/**
 * The end of a session closes curator mode without a confirmation. This stores the form's unsaved
 * input then, and restores it once `useReopenInterruptedForms` has reopened the route.
 */
export function useFormRecovery<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  const { key, name, params } = useRoute<RouteProp<CuratorParameters>>();
  const { session, interruptedForms } = useStores();

  const storeInput = useEffectEvent((userId: string) => {
    if (form.formState.isDirty) {
      interruptedForms.getState().addForm({
        userId,
        route: { key, name, params },
        editedValues: getEditedValues(form),
      });
    }
  });
  useEffect(
    () =>
      session.subscribe(({ user }, previous) => {
        if (previous.user && !user) {
          storeInput(previous.user.id);
        }
      }),
    [session],
  );

  useEffect(() => {
    const interruptedForm = interruptedForms.getState().takeForm(key);
    setEditedValues(form, interruptedForm?.editedValues ?? {});
  }, [form, interruptedForms, key]);
}
