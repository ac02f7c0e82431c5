import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

export type FilledValues<Values> = {
  [Name in keyof Values]?: Values[Name] | null;
};

/** Sets the fields that have a value in `values`, and leaves the rest as the curator typed them. */
export function fillForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  values: FilledValues<Values>,
): void {
  for (const [name, value] of Object.entries(values)) {
    if (value) {
      form.setValue(
        name as Path<Values>,
        value as PathValue<Values, Path<Values>>,
        {
          shouldDirty: true,
          shouldValidate: form.formState.isSubmitted,
        },
      );
    }
  }
}
