import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../libs/theme';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="headline" weight="bold">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
