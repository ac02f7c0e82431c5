import { Switch as NativeSwitch, type SwitchProps } from 'react-native';

import { spacing, useTheme } from '../libs/theme';

/** `label` is read by screen readers. */
export function Switch({ label, ...props }: SwitchProps & { label: string }) {
  const { colors } = useTheme();
  // react-native-web applies `thumbColor` only while the switch is off.
  const thumbColors = {
    thumbColor: colors.switchThumb,
    activeThumbColor: colors.switchThumb,
  };
  return (
    <NativeSwitch
      {...props}
      {...thumbColors}
      accessible
      accessibilityState={{ checked: props.value }}
      aria-label={label}
      hitSlop={spacing.sm}
      trackColor={{ false: colors.borderStrong, true: colors.accentFill }}
    />
  );
}
