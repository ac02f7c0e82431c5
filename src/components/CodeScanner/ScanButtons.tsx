import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createStyles } from '../../libs/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/** For the end of a search field. */
export function ScanIconButton() {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const openScanner = () => {
    Keyboard.dismiss();
    navigation.navigate('Scanner');
  };
  return (
    <IconButton icon="barcode-scan" label={t('open')} onPress={openScanner} />
  );
}

/** For the action bar of a list. */
export function ScanToAddButton({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  return (
    <Button
      icon="barcode-scan"
      label={t('scanToAdd')}
      onPress={() => navigation.navigate('Scanner', { listId })}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
