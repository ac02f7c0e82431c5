import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetMotion } from '../libs/hooks/useSheetMotion';
import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { wideSizes } from '../libs/theme/layout';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A row of buttons that stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A centered dialog in a wide window. `children` mount each time the sheet opens. */
export function BottomSheet({
  isVisible,
  ...props
}: SheetPanelProps & { isVisible: boolean }) {
  const { isWide } = useWindowLayout();
  return (
    <Overlay
      label={props.title}
      isVisible={isVisible}
      position={isWide ? 'center' : 'bottom'}
      onClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  const { isWide } = useWindowLayout();
  const position = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    transform: [{ translateY }],
  };
  return (
    <Animated.View style={[styles.panel, isWide ? styles.dialog : position]}>
      <View {...(!isWide && dragHandlers)}>
        {!isWide && <View style={styles.handle} />}
        <View style={styles.header}>
          <Text
            role="heading"
            variant="title"
            weight="bold"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  dialog: {
    maxWidth: wideSizes.sheetMaxWidth,
    maxHeight: '90%',
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandle,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.detailGutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.detailGutter,
    paddingVertical: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.detailGutter,
    paddingTop: spacing.lg,
  },
}));
