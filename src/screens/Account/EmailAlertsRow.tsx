import { useTranslation } from 'react-i18next';

import { EmailConfirmationSheet } from '../../components/EmailConfirmationSheet';
import { SwitchRow } from '../../components/ListRow';
import { useEmailAlerts } from '../../libs/hooks/useEmailAlerts';
import { useUser } from '../../libs/hooks/useSession';

export function EmailAlertsRow() {
  const { t } = useTranslation('account');
  const user = useUser();
  const alerts = useEmailAlerts();

  const getSubtitle = () => {
    if (!user) {
      return t('email.guest');
    }
    if (alerts.isSendingCode) {
      return t('email.sendingCode');
    }
    return alerts.isEnabled
      ? t('email.recipient', { email: user.email })
      : t('email.off');
  };

  return (
    <>
      <SwitchRow
        icon="email-outline"
        title={t('email.title')}
        subtitle={getSubtitle()}
        value={alerts.isEnabled}
        disabled={alerts.isSendingCode}
        onValueChange={isEnabled =>
          isEnabled ? alerts.enableEmailAlerts() : alerts.disableEmailAlerts()
        }
      />
      <EmailConfirmationSheet {...alerts.confirmation} />
    </>
  );
}
