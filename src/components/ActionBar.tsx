import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionBarProps extends PropsWithChildren {
  /** Draws only the row, for use inside a pane. */
  isInline?: boolean;
}

/** A row of buttons pinned under a screen's scrolling content. */
export function ActionBar({ isInline = false, children }: ActionBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  if (isInline) {
    return <View style={[styles.row, styles.inline]}>{children}</View>;
  }
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

interface ActionBarItemProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  icon: IconName;
  label: string;
}

/** A secondary action beside the bar's main button: an icon above its label. */
export function ActionBarItem({ icon, label, ...props }: ActionBarItemProps) {
  const styles = useStyles();
  return (
    <Touchable role="button" aria-label={label} {...props} style={styles.item}>
      <Icon name={icon} />
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.detailGutter,
  },
  inline: { paddingHorizontal: 0 },
  item: {
    minWidth: sizes.row,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
