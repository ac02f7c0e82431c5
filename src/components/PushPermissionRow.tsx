import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '../libs/hooks/useOpenSettings';
import { usePushPermission } from '../libs/hooks/usePushPermission';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function PushPermissionRow() {
  const { t } = useTranslation('account');
  const openSettings = useOpenSettings();
  const { status, requestPermission } = usePushPermission();
  const nextSteps = {
    granted: <Icon name="check-circle" color="success" />,
    requestable: (
      <Button
        variant="text"
        label={t('push.request')}
        onPress={requestPermission}
      />
    ),
    blocked: openSettings && (
      <Button
        variant="text"
        label={t('push.openSettings')}
        onPress={openSettings}
      />
    ),
    unavailable: null,
  };
  return (
    <ListRow
      icon="bell-outline"
      title={t('push.title')}
      subtitle={status ? t(`push.${status}`) : undefined}
      trailing={status && nextSteps[status]}
    />
  );
}
