import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  radii,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A `card` sits in the content; a `strip` spans the screen under its header. */
  variant?: 'card' | 'strip';
  trailing?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  variant = 'card',
  trailing,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isCard = variant === 'card';
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        styles[variant],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={isCard ? 'md' : 'sm'} color={foreground} />
      <View style={styles.text}>
        <Text
          variant={isCard ? 'body' : 'footnote'}
          weight="semibold"
          color={foreground}
        >
          {title}
        </Text>
        {!!message && (
          <Text variant="footnote" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  strip: { gap: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
