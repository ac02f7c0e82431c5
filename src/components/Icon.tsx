import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { iconSizes, useTheme, type ColorName } from '../libs/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Hidden from screen readers: the control that contains it has the label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
    />
  );
}
