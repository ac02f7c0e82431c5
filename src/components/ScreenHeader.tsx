import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  fixedHeightFontScale,
  sizes,
  spacing,
} from '../libs/theme';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, left, right }: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.slot}>{left}</View>
      <Text
        role="heading"
        variant="title"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={fixedHeightFontScale}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.slot, styles.rightSlot]}>{right}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  slot: {
    flex: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rightSlot: { justifyContent: 'flex-end' },
  title: { maxWidth: '60%' },
}));
