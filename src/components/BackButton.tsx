import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ isRaised }: { isRaised?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size="lg"
      label={t('actions.back')}
      isRaised={isRaised}
      onPress={() => navigation.goBack()}
    />
  );
}
