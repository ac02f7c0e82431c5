import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '../libs/hooks/useNotifications';
import { useUser } from '../libs/hooks/useSession';
import { createStyles, iconSizes, radii, spacing } from '../libs/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_BADGE_COUNT = 9;

/** Opens the history and shows its unread count. A guest has neither. */
export function NotificationsButton() {
  const styles = useStyles();
  const { t } = useTranslation('alerts', { keyPrefix: 'notifications' });
  const navigation = useNavigation();
  const count = useUnreadCount();
  if (!useUser()) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('unreadLabel', { count }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="onAccentFill"
            allowFontScaling={false}
          >
            {count > MAX_BADGE_COUNT
              ? t('overflowCount', { count: MAX_BADGE_COUNT })
              : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xxs,
    minWidth: iconSizes.sm,
    minHeight: iconSizes.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
}));
