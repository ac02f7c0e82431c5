import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  fontWeights,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../libs/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        textVariants[variant],
        weight && fontWeights[weight],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
