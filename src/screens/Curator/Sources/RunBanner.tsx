import { useTranslation } from 'react-i18next';

import type { RunResponse } from '../../../api';
import { Banner } from '../../../components/Banner';
import { useNow } from '../../../libs/hooks/useDevice';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { useSourceLabels } from './useSourceLabels';

/** The outcome of a run. A failure adds the server's detail, which names the host or the line. */
export function RunBanner({ run }: { run: RunResponse | null }) {
  const { t } = useTranslation(['common', 'sources']);
  const { describeRun } = useSourceLabels();
  const now = useNow();
  if (run === null) {
    return (
      <Banner tone="neutral" icon="timer-sand" title={t('sources:neverRun')} />
    );
  }
  const title = describeRun(run);
  if (run.finished_at === null) {
    return (
      <Banner icon="sync" title={title} message={t('sources:activeMessage')} />
    );
  }
  const age = t('sources:lastRun', {
    age: formatTimeAgo(t, run.finished_at, now),
  });
  return run.error_code ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={joinDetails(run.error_detail, age)}
    />
  ) : (
    <Banner
      tone="success"
      icon="check-circle-outline"
      title={title}
      message={joinDetails(run.file_name, age)}
    />
  );
}
