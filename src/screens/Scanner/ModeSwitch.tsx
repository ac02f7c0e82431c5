import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createStyles,
  fixedHeightFontScale,
  radii,
  sizes,
  spacing,
} from '../../libs/theme';

const MODES = ['compare', 'add'] as const;
export type ScanMode = (typeof MODES)[number];

interface ModeSwitchProps {
  mode: ScanMode;
  onChange: (mode: ScanMode) => void;
}

/** An opaque pill, since `SegmentedControl` is too faint on a camera image. */
export function ModeSwitch({ mode, onChange }: ModeSwitchProps) {
  const styles = useStyles();
  const { t } = useTranslation('scanner');
  return (
    <View role="radiogroup" aria-label={t('modes.label')} style={styles.track}>
      {MODES.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={t(`modes.${option}`)}
          aria-checked={option === mode}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.pill, option === mode && styles.selected]}>
            <Text
              variant="footnote"
              weight="bold"
              align="center"
              color={option === mode ? 'textInverse' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fixedHeightFontScale}
            >
              {t(`modes.${option}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexShrink: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.text },
}));
