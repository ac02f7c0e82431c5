import type { ReactElement } from 'react';

import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import type { RecordFetcher } from './useVersionedRecord';

interface FormLoaderProps<Data> {
  /** The header's title until the record has loaded. */
  title: string;
  /** Undefined for a new record. */
  recordId: string | undefined;
  fetchRecord: RecordFetcher<Data>;
  children: (record?: Data) => ReactElement;
}

/** Renders a form once its record has loaded, or at once for a new record. */
export function FormLoader<Data>({
  recordId,
  ...props
}: FormLoaderProps<Data>) {
  return recordId ? (
    <SavedRecordLoader key={recordId} recordId={recordId} {...props} />
  ) : (
    props.children()
  );
}

function SavedRecordLoader<Data>({
  title,
  recordId,
  fetchRecord,
  children,
}: FormLoaderProps<Data> & { recordId: string }) {
  const query = useCuratorQuery(['form', recordId], ({ client }) =>
    fetchRecord(client, recordId),
  );
  return (
    <RecordLoader title={title} query={query}>
      {children}
    </RecordLoader>
  );
}
