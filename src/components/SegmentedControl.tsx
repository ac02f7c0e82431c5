import { View } from 'react-native';

import {
  createStyles,
  fixedHeightFontScale,
  radii,
  shadows,
  sizes,
  spacing,
} from '../libs/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="footnote"
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={fixedHeightFontScale}
                color={isSelected ? 'text' : 'textMuted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  // The track is drawn inside the touch targets, which keep their full height.
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.sm + spacing.xxs,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
