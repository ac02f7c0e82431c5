import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useOpenSettings } from '../../libs/hooks/useOpenSettings';
import { usePushPermission } from '../../libs/hooks/usePushPermission';

/** Warns that this device cannot show push alerts, such as those made on another device. */
export function PushPermissionBanner() {
  const { t } = useTranslation('alerts', { keyPrefix: 'permission' });
  const openSettings = useOpenSettings();
  const { status, requestPermission } = usePushPermission();
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      variant="strip"
      icon="bell-off-outline"
      title={t('missing')}
      trailing={
        (status === 'requestable' && (
          <Button
            variant="text"
            label={t('request')}
            onPress={requestPermission}
          />
        )) ||
        (status === 'blocked' && openSettings && (
          <Button variant="text" label={t('settings')} onPress={openSettings} />
        ))
      }
    />
  );
}
