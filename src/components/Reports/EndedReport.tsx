import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useReport } from './useReport';

export function EndedReport({ dealId }: { dealId: string }) {
  const { t } = useTranslation('insights');
  const { ownKind, sendReport } = useReport({ type: 'deal', id: dealId });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {ownKind ? (
        <Banner tone="neutral" icon="flag" title={t('reports.reportedEnded')} />
      ) : (
        <Button
          variant="text"
          icon="flag-outline"
          label={t('reports.reportEnded')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('reports.endedTitle')}
        message={t('reports.endedMessage')}
        confirmLabel={t('reports.confirmEnded')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          sendReport('ended');
        }}
      />
    </>
  );
}
