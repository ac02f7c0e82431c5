import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import {
  createStyles,
  fixedHeightFontScale,
  sizes,
  spacing,
} from '../libs/theme';

interface SegmentTabsProps {
  tabs: { name: string; label: string }[];
  selectedName: string;
  onSelect: (name: string) => void;
}

export function SegmentTabs({
  tabs,
  selectedName,
  onSelect,
}: SegmentTabsProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ name, label }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              weight="semibold"
              color={isSelected ? 'accentText' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={fixedHeightFontScale}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: sizes.borderThick,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.accentFill },
}));
