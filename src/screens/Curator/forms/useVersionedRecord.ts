import { useState } from 'react';
import type {
  FieldValues,
  Path,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';

import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { getErrorCode } from '../../../services/http.service';
import { getEditedValues, setEditedValues } from './formValues';

export type RecordFetcher<Data> = (
  client: Client,
  id: string,
) => Promise<{ data: Data }>;

export interface FieldChange<Values extends FieldValues> {
  name: Path<Values>;
  theirValue: PathValue<Values, Path<Values>>;
  ownValue: PathValue<Values, Path<Values>>;
  /** Both sides changed the field, to different values. */
  isContested: boolean;
}

export interface VersionedRecordOptions<Data, Values> {
  /** Undefined for a new record. */
  initialRecord: Data | undefined;
  /** The error code of a save from an outdated version. */
  conflictCode: string;
  toValues: (record?: Data) => Values;
  fetchRecord: RecordFetcher<Data>;
}

/** Tracks the saved version that a form edits, and merges in another curator's edit. */
export function useVersionedRecord<
  Data extends { id: string },
  Values extends FieldValues,
  Output,
>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    initialRecord,
    conflictCode,
    toValues,
    fetchRecord,
  }: VersionedRecordOptions<Data, Values>,
) {
  const client = useApiClient();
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
    const { data: latestRecord } = await fetchRecord(client, baseRecord.id);
    const base = toValues(baseRecord);
    const theirs = toValues(latestRecord);
    const own = { ...form.getValues() };
    const editedValues = getEditedValues(form);
    adoptRecord(latestRecord);
    setEditedValues(form, editedValues);
    setConflict(
      (Object.keys(base) as Path<Values>[])
        .filter(name => theirs[name] !== base[name])
        .map(name => ({
          name,
          theirValue: theirs[name],
          ownValue: own[name],
          isContested: name in editedValues && own[name] !== theirs[name],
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
