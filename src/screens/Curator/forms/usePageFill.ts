import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { fillForm, type FilledValues } from './formValues';

/**
 * Returns `fillForm` for the values of a product page. It first undoes what the previous page
 * filled in and the curator left alone, so that one page's price never stays with another's title.
 */
export function usePageFill<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): (values: FilledValues<Values>) => void {
  const previousFill = useRef<{ before: Values; after: Values }>(undefined);
  return values => {
    if (previousFill.current) {
      const { before, after } = previousFill.current;
      for (const name of Object.keys(values) as Path<Values>[]) {
        if (form.getValues(name) === after[name]) {
          form.setValue(name, before[name], { shouldDirty: true });
        }
      }
    }
    const valuesBefore = { ...form.getValues() };
    fillForm(form, values);
    previousFill.current = {
      before: valuesBefore,
      after: { ...form.getValues() },
    };
  };
}
