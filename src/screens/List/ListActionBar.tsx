import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { createStyles, sizes } from '../../libs/theme';

export function ListActionBar({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation(['lists', 'scanner']);
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  // In a narrower window, icons would make the buttons wrap and take a row from the list.
  const hasIcons = width >= sizes.regularWidth * fontScale;
  return (
    <ActionBar>
      <Button
        variant="secondary"
        icon={hasIcons ? 'magnify' : undefined}
        label={t('find.title')}
        onPress={() => navigation.navigate('FindItem', { listId })}
        style={styles.button}
      />
      <Button
        icon={hasIcons ? 'barcode-scan' : undefined}
        label={t('scanner:scanToAdd')}
        onPress={() => navigation.navigate('Scanner', { listId })}
        style={styles.button}
      />
    </ActionBar>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
