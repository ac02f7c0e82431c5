import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

export type FilledValues<Values> = {
  [Name in keyof Values]?: Values[Name] | null;
};

/** Returns the fields that differ from the saved record. */
export function getEditedValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): FieldValues {
  const savedValues: FieldValues = form.formState.defaultValues ?? {};
  return Object.fromEntries(
    Object.entries(form.getValues()).filter(
      ([name, value]) => value !== savedValues[name],
    ),
  );
}

/** Sets the fields of `values` as unsaved input. */
export function setEditedValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  values: FieldValues,
): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(
      name as Path<Values>,
      value as PathValue<Values, Path<Values>>,
      { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
    );
  }
}

/** Sets the fields that have a value in `values`, and leaves the rest as the curator typed them. */
export function fillForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  values: FilledValues<Values>,
): void {
  const entries = Object.entries(values).filter(([, value]) => value);
  setEditedValues(form, Object.fromEntries(entries));
}
