import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { createStyles } from '../../libs/theme';

export function FindItemButton({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="magnify"
      label={t('find.title')}
      onPress={() => navigation.navigate('FindItem', { listId })}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
