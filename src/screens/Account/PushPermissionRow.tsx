import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useToast } from '../../libs/hooks/useToast';
import { usePushPermission } from './usePushPermission';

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
