import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export function PrivacyLink() {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  return (
    <Button
      role="link"
      variant="text"
      icon="shield-check-outline"
      label={t('link')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
