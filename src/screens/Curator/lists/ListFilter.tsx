import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { createStyles, sizes, spacing } from '../../../libs/theme';

/** Chooses which list a section shows. It scrolls when large text does not fit. */
export function ListFilter<Value extends string>({
  trailing,
  ...props
}: ComponentProps<typeof SegmentedControl<Value>> & { trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
      {trailing}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexGrow: 0,
    flexShrink: 0,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.listGutter,
    paddingBottom: spacing.xs,
  },
  control: { flexGrow: 1 },
}));
