import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedSearchRecord } from '../../api';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useConfirmPushSaved } from '../../libs/hooks/useAlerts';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { usePreference } from '../../libs/hooks/usePreference';
import { useSavedSearchActions } from '../../libs/hooks/useSavedSearches';
import { useToast } from '../../libs/hooks/useToast';
import { createStyles, spacing } from '../../libs/theme';

interface SearchNotifySwitchProps {
  search: SavedSearchRecord;
  title: string;
}

export function SearchNotifySwitch({ search, title }: SearchNotifySwitchProps) {
  const styles = useStyles();
  const { t } = useTranslation('alerts', { keyPrefix: 'search' });
  const { setSearchNotify } = useSavedSearchActions();
  const confirmPushSaved = useConfirmPushSaved();
  const showEditError = useEditErrorToast();
  const showToast = useToast();
  const navigation = useNavigation();
  const homeZip = usePreference('home_zip');

  function changeNotify(notify: boolean) {
    // The server never stores a position, so "local" means near the home ZIP code.
    if (notify && search.filters.local && !homeZip) {
      showToast({
        message: t('needsHomeZip'),
        action: {
          label: t('addHomeZip'),
          onPress: () => navigation.navigate('Account'),
        },
      });
      return;
    }
    setSearchNotify(search.id, notify).then(
      () => (notify ? confirmPushSaved(t('enabled')) : undefined),
      showEditError,
    );
  }

  return (
    <View style={styles.control}>
      <Switch
        label={t('label', { title })}
        value={search.notify}
        onValueChange={changeNotify}
      />
      <Text aria-hidden variant="caption" color="textMuted">
        {t('notify')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  control: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
}));
