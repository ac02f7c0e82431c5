import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationResponse } from '../../api';
import { Badge } from '../../components/Badge';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { buildNotificationPath } from '../../libs/utils/alerts';
import { joinLabel } from '../../libs/utils/text';
import { formatTimeAgo } from '../../libs/utils/time';

interface NotificationRowProps {
  notification: NotificationResponse;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'alerts']);
  const linkTo = useLinkTo();
  const { title, body } = notification;
  const age = formatTimeAgo(t, notification.created_at, useNow());
  const newLabel = t('alerts:notifications.unread');
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(isNew && newLabel, title, body, age)}
      onPress={() => linkTo(buildNotificationPath(notification))}
      style={styles.notification}
    >
      <ProductImage url={notification.image_url} size={sizes.thumbnail} />
      <View style={styles.message}>
        <Text weight="semibold" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="footnote">{body}</Text>
        <View style={styles.details}>
          {isNew && <Badge size="sm" tone="highlight" label={newLabel} />}
          <Text variant="footnote" color="textMuted">
            {age}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  notification: {
    flexDirection: 'row',
    gap: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.border,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.listGutter,
  },
  message: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
