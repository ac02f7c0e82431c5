import { Switch as NativeSwitch, type SwitchProps } from 'react-native';

import { spacing, useTheme } from '../libs/theme';

/** `label` is read by screen readers. */
export function Switch({ label, ...props }: SwitchProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      {...props}
      aria-label={label}
      hitSlop={spacing.sm}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.borderStrong, true: colors.accentFill }}
    />
  );
}
