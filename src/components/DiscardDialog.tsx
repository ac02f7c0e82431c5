import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an edited form closes. */
export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation('saved', { keyPrefix: 'discard' });
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
    />
  );
}
