import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserResponse } from '../../api';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSyncState } from '../../libs/hooks/useSync';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';

export function GuestCard() {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'authentication']);
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Icon name="account-outline" size="lg" color="onAccentFill" />
        </View>
        <View style={styles.details}>
          <Text variant="headline" weight="bold">
            {t('guest.title')}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t('guest.message')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('authentication:login.submit')}
          style={styles.action}
          onPress={() => navigation.navigate('Login')}
        />
        <Button
          variant="secondary"
          label={t('authentication:registration.submit')}
          style={styles.action}
          onPress={() => navigation.navigate('Registration')}
        />
      </View>
    </View>
  );
}

export function UserCard({ user }: { user: UserResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const pendingEditCount = useSyncState(state => state.pendingEditCount);
  return (
    <View style={[styles.card, styles.identity]}>
      <View aria-hidden style={styles.avatar}>
        <Text
          variant="title"
          weight="bold"
          color="onAccentFill"
          allowFontScaling={false}
        >
          {[...user.email][0]?.toUpperCase()}
        </Text>
      </View>
      <View style={styles.details}>
        <Text
          variant="headline"
          weight="bold"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {user.email}
        </Text>
        <Text variant="footnote" color="textMuted">
          {pendingEditCount > 0
            ? t('sync.pending', { count: pendingEditCount })
            : t('sync.done')}
        </Text>
        {user.role === 'curator' && (
          <View style={styles.badge}>
            <Badge tone="highlight" label={t('curator')} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  details: { flex: 1, gap: spacing.xxs },
  badge: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
