import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function CuratorRow() {
  const { t } = useTranslation('curator');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-edit-outline"
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('Curator')}
    />
  );
}
