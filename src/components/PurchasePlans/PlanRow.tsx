import { View } from 'react-native';

import type { StoreResponse } from '../../api';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { joinLabel } from '../../libs/utils/text';
import { Icon, type IconName } from '../Icon';
import { StoreAvatar } from '../StoreAvatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PlanRowProps {
  store?: StoreResponse;
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** For an alternative to the main plan. */
  isMuted?: boolean;
  onPress: () => void;
}

export function PlanRow({
  store,
  title,
  detail,
  value,
  icon = 'chevron-right',
  isMuted = false,
  onPress,
}: PlanRowProps) {
  const styles = useStyles();
  const variant = isMuted ? 'footnote' : 'body';
  const color = isMuted ? 'textMuted' : 'text';
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(title, detail, value)}
      onPress={onPress}
      style={styles.row}
    >
      {store && <StoreAvatar store={store} size="sm" />}
      <View style={styles.content}>
        <View style={[styles.text, store && styles.storeName]}>
          <Text
            variant={variant}
            color={color}
            numberOfLines={isMuted ? undefined : 2}
          >
            {title}
          </Text>
          {!!detail && (
            <Text variant="footnote" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
        {!!value && (
          <Text
            variant={variant}
            color={color}
            weight={isMuted ? 'regular' : 'semibold'}
          >
            {value}
          </Text>
        )}
      </View>
      <Icon name={icon} size="sm" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // A wide value, as with large text, wraps under the title.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  // The value wraps before a one-word name breaks.
  storeName: { flexBasis: 'auto' },
}));
