import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
