import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useEditor, type Editor, type SaveResult } from './useEditor';
import { useFormRecovery } from './useFormRecovery';
import {
  useVersionedRecord,
  type FieldChange,
  type VersionedRecordOptions,
} from './useVersionedRecord';

interface RecordFormOptions<
  Data,
  Values,
  Output,
> extends VersionedRecordOptions<Data, NoInfer<Values>> {
  schema: z.ZodType<Output, Values>;
  /** Updates `record`, or creates one if it is undefined. */
  saveRecord: (values: Output, record: Data | undefined) => Promise<SaveResult>;
}

export interface RecordForm<
  Data,
  Values extends FieldValues,
  Output,
> extends Editor {
  form: UseFormReturn<Values, unknown, Output>;
  /** The saved version that the form edits. */
  record: Data | undefined;
  adoptRecord: (savedRecord: Data) => void;
  conflict: FieldChange<Values>[] | null;
  closeConflict: () => void;
}

/** The state of a form that creates or edits one record. Pass it to `EditorLayout`. */
export function useRecordForm<
  Data extends { id: string },
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  saveRecord,
  ...options
}: RecordFormOptions<Data, Values, Output>): RecordForm<Data, Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: options.toValues(
      options.initialRecord,
    ) as DefaultValues<Values>,
  });
  const { handleSaveError, ...versions } = useVersionedRecord(form, options);
  const editor = useEditor(form, values =>
    saveRecord(values, versions.record).catch(handleSaveError),
  );
  useFormRecovery(form);
  return { form, ...versions, ...editor };
}
