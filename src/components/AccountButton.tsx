import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../libs/hooks/useSession';
import { IconButton } from './IconButton';

export function AccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={useUser() ? 'account-circle' : 'account-circle-outline'}
      label={t('title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
