import { useState } from 'react';
import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

import { getErrorCode } from '../../../services/http.service';

export interface FieldChange<Values extends FieldValues> {
  name: Path<Values>;
  theirValue: PathValue<Values, Path<Values>>;
  ownValue: PathValue<Values, Path<Values>>;
  /** Both sides changed the field, to different values. */
  isContested: boolean;
}

interface VersionedRecordOptions<Data, Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  initialRecord: Data | undefined;
  conflictCode: string;
  toValues: (record: Data) => Values;
  fetchRecord: (id: string) => Promise<{ data: Data }>;
}

/** Tracks the saved version that a form edits, and merges in another curator's edit. */
export function useVersionedRecord<
  Data extends { id: string },
  Values extends FieldValues,
  Output,
>({
  form,
  initialRecord,
  conflictCode,
  toValues,
  fetchRecord,
}: VersionedRecordOptions<Data, Values, Output>) {
  const [record, setRecord] = useState(initialRecord);
  const [conflict, setConflict] = useState<FieldChange<Values>[] | null>(null);

  const adoptRecord = (savedRecord: Data) => {
    setRecord(savedRecord);
    form.reset(toValues(savedRecord), {
      keepIsSubmitted: true,
      keepFieldsRef: true,
    });
  };

  /** A three-way merge. A contested field keeps this curator's input until they choose. */
  const mergeLatestVersion = async (baseRecord: Data) => {
    const { data: latestRecord } = await fetchRecord(baseRecord.id);
    const base = toValues(baseRecord);
    const theirs = toValues(latestRecord);
    const own = { ...form.getValues() };
    const names = Object.keys(base) as Path<Values>[];
    const editedNames = names.filter(name => own[name] !== base[name]);
    adoptRecord(latestRecord);
    for (const name of editedNames) {
      form.setValue(name, own[name], { shouldDirty: true });
    }
    setConflict(
      names
        .filter(name => theirs[name] !== base[name])
        .map(name => ({
          name,
          theirValue: theirs[name],
          ownValue: own[name],
          isContested: editedNames.includes(name) && own[name] !== theirs[name],
        })),
    );
  };

  return {
    record,
    adoptRecord,
    conflict,
    closeConflict: () => setConflict(null),
    /** Resolves to null after merging a version conflict, and rethrows any other error. */
    async handleSaveError(error: unknown): Promise<null> {
      if (!record || getErrorCode(error) !== conflictCode) {
        throw error;
      }
      await mergeLatestVersion(record);
      return null;
    },
  };
}
