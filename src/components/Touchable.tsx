import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles, opacities } from '../libs/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control, with pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(() => ({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
