import { getSource, listSourceRuns, type RunResponse } from '../../../api';
import { POLL_INTERVAL_MS, useCuratorQuery } from '../hooks';

const ACTIVE_POLL_INTERVAL_MS = 1500;

export function getRunPollInterval(
  run: RunResponse | null | undefined,
): number {
  return run?.finished_at === null ? ACTIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** The source and its runs in one query, so that both show a run's end at the same time. */
export function useSource(sourceId: string) {
  return useCuratorQuery(
    ['sources', sourceId],
    async options => {
      const request = { ...options, path: { source_id: sourceId } };
      const [source, runs] = await Promise.all([
        getSource(request),
        listSourceRuns(request),
      ]);
      return { data: { source: source.data, runs: runs.data.items } };
    },
    data => getRunPollInterval(data?.source.active_run),
  );
}
