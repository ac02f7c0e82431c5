import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<
  TouchableProps,
  'children' | 'style' | 'role'
> {
  label: string;
  /** A radio or checkbox reports `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      role={role}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text weight="semibold" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips, with the list gutter. */
export function ChipRow({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines, for forms. */
export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.listGutter,
    paddingVertical: spacing.sm,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
