import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles, sizes, spacing } from '../../libs/theme';

interface SwipeToRemoveProps extends PropsWithChildren {
  onRemove: () => Promise<void>;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row outlives the removal when that fails or when the list recycles it.
  const removeRow = () => onRemove().then(() => swipeableRef.current?.reset());
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      // Leaves a swipe to the right to the stack's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      rightThreshold={sizes.thumbnail}
      onSwipeableOpen={removeRow}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="textInverse" />
          <Text variant="footnote" weight="semibold" color="textInverse">
            {t('item.remove')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  content: { backgroundColor: colors.background },
  action: {
    width: sizes.thumbnailLarge,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.danger,
  },
}));
