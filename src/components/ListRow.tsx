import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../libs/theme';
import { joinLabel } from '../libs/utils/text';
import { Icon, type IconName } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** A control of its own, outside the row's touch target. It replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** Has no horizontal padding: its container supplies the gutter. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ??
        (icon && (
          <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
        ))}
      <View style={styles.text}>
        <Text
          variant="callout"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role="button"
          aria-label={joinLabel(title, subtitle, value)}
          onPress={onPress}
          style={styles.content}
        >
          {content}
          {!trailing && !isDestructive && (
            <Icon name="chevron-right" color="textMuted" />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  ...switchProps
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Switch {...switchProps} label={title} />}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
}));
