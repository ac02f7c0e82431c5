import { getRetryDelayMs } from '../../libs/utils/backoff';
import type { Adapters, ServerEvent, Unsubscribe } from '../../types/adapters';

const POLL_INTERVAL_MS = 5000;

export type SchedulerAdapters = Pick<Adapters, 'configuration' | 'eventStream'>;

interface SchedulerOptions {
  token: string;
  /** Resolves to whether the cycle succeeded; never rejects. */
  runCycle(): Promise<boolean>;
  getRevision(): number | null;
  /** Receives every event of the stream. */
  onEvent?(event: ServerEvent): void;
}

export interface Scheduler {
  /** Resolves after a cycle that started after this call, or after a failed one. */
  requestCycle(): Promise<void>;
  /** Polls and listens for events while enabled. Requested cycles run in either state. */
  setEnabled(isEnabled: boolean): void;
}

function getDelayMs(failureCount: number): number {
  if (failureCount === 0) {
    return POLL_INTERVAL_MS;
  }
  // Jitter keeps devices from retrying in step after an outage.
  return getRetryDelayMs(failureCount) * (0.75 + Math.random() / 4);
}

/** Runs one cycle at a time, so responses are applied in the order of their requests. */
export function createScheduler(
  { configuration, eventStream }: SchedulerAdapters,
  { token, runCycle, getRevision, onEvent }: SchedulerOptions,
): Scheduler {
  let isEnabled = false;
  let isCycleRequested = false;
  let failureCount = 0;
  let runningCycles: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: Unsubscribe | null = null;

  async function runCycles() {
    clearTimeout(timer);
    do {
      isCycleRequested = false;
      failureCount = (await runCycle()) ? 0 : failureCount + 1;
    } while (isCycleRequested && failureCount === 0);
    runningCycles = null;
    if (isEnabled) {
      timer = setTimeout(poll, getDelayMs(failureCount));
    }
  }

  function requestCycle(): Promise<void> {
    isCycleRequested = true;
    runningCycles ??= runCycles();
    return runningCycles;
  }

  function poll() {
    // Reopening only here limits reconnection attempts to the rate of polls.
    closeStream ??= eventStream.openStream({
      url: `${configuration.apiUrl}/events`,
      token,
      onOpen: requestCycle,
      onEvent({ type, data }) {
        onEvent?.({ type, data });
        const isNewRevision = type === 'sync' && Number(data) !== getRevision();
        // A write whose response was lost emits an event too, which must not skip the backoff.
        if (isNewRevision && failureCount === 0) {
          void requestCycle();
        }
      },
      onClose() {
        closeStream = null;
      },
    });
    void requestCycle();
  }

  return {
    requestCycle,
    setEnabled(value) {
      if (value === isEnabled) {
        return;
      }
      isEnabled = value;
      if (isEnabled) {
        poll();
      } else {
        clearTimeout(timer);
        closeStream?.();
        closeStream = null;
      }
    },
  };
}
