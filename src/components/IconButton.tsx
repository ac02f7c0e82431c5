import {
  createStyles,
  radii,
  shadows,
  sizes,
  type ColorName,
  type iconSizes,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** Draws a filled circle, for use on top of an image. */
  isRaised?: boolean;
}

export function IconButton({
  icon,
  label,
  size,
  color,
  isRaised = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      {...props}
      aria-label={label}
      style={[styles.button, isRaised && styles.raised, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.background, boxShadow: shadows.raised },
}));
