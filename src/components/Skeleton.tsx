import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '../libs/hooks/useDevice';
import {
  createStyles,
  durations,
  opacities,
  radii,
  spacing,
} from '../libs/theme';

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBlock`s inside it and reads as one "Loading" element. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durations.pulse,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, opacities.pressed, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  /** Defaults to the height of a line of text. */
  height?: DimensionValue;
  aspectRatio?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.md,
  aspectRatio,
}: SkeletonBlockProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.block,
        aspectRatio ? { width, aspectRatio } : { width, height },
      ]}
    />
  );
}

const useStyles = createStyles(colors => ({
  block: { borderRadius: radii.md, backgroundColor: colors.surface },
}));
