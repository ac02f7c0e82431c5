import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { createStyles, sizes, spacing } from '../../../libs/theme';

/** Chooses which list a section shows. */
export function ListFilter<Value extends string>({
  trailing,
  ...props
}: ComponentProps<typeof SegmentedControl<Value>> & { trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.listGutter,
  },
  control: { flex: 1 },
}));
