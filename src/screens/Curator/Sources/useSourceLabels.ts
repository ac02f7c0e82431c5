import { useTranslation } from 'react-i18next';

import type { RunCounts, RunResponse } from '../../../api';
import { joinDetails } from '../../../libs/utils/text';

const MINUTES_PER_HOUR = 60;

/** In display order. */
export const COUNT_NAMES = [
  'created_count',
  'updated_count',
  'unchanged_count',
  'rejected_count',
  'pending_review_count',
  'marked_out_of_stock_count',
  'skipped_count',
] as const satisfies readonly (keyof RunCounts)[];

export function useSourceLabels() {
  const { t } = useTranslation('sources');

  function describeFailure(code: string): string {
    return t(`failures.${code}`, {
      defaultValue: t('failures.internal_error'),
    });
  }

  /** One line: the run's error, its non-zero counts, or else its state. */
  function describeRun({
    error_code: errorCode,
    counts,
    state,
  }: RunResponse): string {
    if (errorCode) {
      return describeFailure(errorCode);
    }
    const totals = COUNT_NAMES.map(
      name =>
        !!counts?.[name] &&
        t('total', {
          total: counts[name].toLocaleString('en-US'),
          label: t(`counts.${name}`),
        }),
    );
    return joinDetails(...totals) || t(`states.${state}`);
  }

  function formatInterval(minutes: number): string {
    return minutes % MINUTES_PER_HOUR === 0
      ? t('interval.hours', { count: minutes / MINUTES_PER_HOUR })
      : t('interval.minutes', { count: minutes });
  }

  return { describeFailure, describeRun, formatInterval };
}
