import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../libs/hooks/useIsNarrow';
import { createStyles, radii, sizes, spacing } from '../../../libs/theme';

interface RecordRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  caption: string;
  /** Buttons under the record, outside its touch target. */
  actions?: ReactNode;
  onPress: () => void;
}

/** A card in a curator's list. `children` wrap on a line under the title. */
export function RecordRow({
  leading,
  title,
  caption,
  actions,
  onPress,
  children,
}: RecordRowProps) {
  const styles = useStyles();
  const maxLineCount = useIsNarrow() ? 3 : 2;
  return (
    <View style={styles.card}>
      <Touchable role="button" onPress={onPress} style={styles.record}>
        {leading}
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={maxLineCount}>
            {title}
          </Text>
          <Text
            variant="footnote"
            color="textMuted"
            numberOfLines={maxLineCount}
          >
            {caption}
          </Text>
          <View style={styles.details}>{children}</View>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

export function RecordRowSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.card, styles.record]}>
          <SkeletonBlock width={sizes.row} height={sizes.row} />
          <View style={[styles.text, styles.skeletonText]}>
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="35%" height={spacing.xl} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    marginHorizontal: spacing.listGutter,
    marginTop: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  skeletonText: { gap: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
