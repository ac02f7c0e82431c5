import { useTranslation } from 'react-i18next';

import { useAdapters } from '../libs/hooks/useDependencies';
import { usePushPermission } from '../libs/hooks/usePushPermission';
import { useToast } from '../libs/hooks/useToast';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function PushPermissionRow() {
  const { t } = useTranslation('account');
  const { openSettings } = useAdapters().externalApps;
  const showToast = useToast();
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
        onPress={() =>
          openSettings().catch(() =>
            showToast({ message: t('push.settingsFailed') }),
          )
        }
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
