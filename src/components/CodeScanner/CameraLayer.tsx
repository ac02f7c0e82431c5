import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSettings } from '../../libs/hooks/useOpenSettings';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { CameraProblem } from './useCamera';

interface CameraToolbarProps extends PropsWithChildren {
  isTorchOn: boolean;
  /** Undefined for a camera without a torch. */
  onToggleTorch?: () => void;
  onClose: () => void;
}

export function CameraToolbar({
  isTorchOn,
  onToggleTorch,
  onClose,
  children,
}: CameraToolbarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['scanner', 'common']);
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.toolbar, { paddingTop }]}>
      <IconButton
        isRaised
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
      />
      {children}
      <View style={styles.torchSlot}>
        {onToggleTorch && (
          <IconButton
            isRaised
            icon="flashlight"
            color={isTorchOn ? 'onAccentFill' : 'text'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={onToggleTorch}
            style={isTorchOn && styles.torchOn}
          />
        )}
      </View>
    </View>
  );
}

export function Viewfinder({ isVisible }: { isVisible: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('scanner');
  return (
    <View style={styles.viewfinder}>
      {isVisible && (
        <>
          <View style={styles.frame} />
          <View style={styles.hint}>
            <Text weight="semibold" align="center">
              {t('hint')}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

interface CameraProblemMessageProps {
  problem: CameraProblem;
  onRetry: () => void;
}

export function CameraProblemMessage({
  problem,
  onRetry,
}: CameraProblemMessageProps) {
  const styles = useStyles();
  const { t } = useTranslation(['scanner', 'common']);
  const openSettings = useOpenSettings();
  return (
    <ScrollView style={styles.problem} contentContainerStyle={styles.message}>
      <Icon name="camera-off-outline" size="xl" color="accentText" />
      <Text role="heading" variant="title" weight="bold" align="center">
        {t(`camera.${problem}.title`)}
      </Text>
      <Text color="textMuted" align="center" style={styles.explanation}>
        {t(`camera.${problem}.message`)}
      </Text>
      {problem !== 'error' && openSettings && (
        <Button
          label={t('common:actions.openSettings')}
          onPress={openSettings}
          style={styles.action}
        />
      )}
      {problem === 'error' && (
        <Button
          label={t('common:actions.retry')}
          onPress={onRetry}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.listGutter,
    paddingBottom: spacing.sm,
  },
  torchSlot: { width: sizes.touchTarget },
  torchOn: { backgroundColor: colors.accentFill },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    // A tap reaches the camera, which focuses there.
    pointerEvents: 'none',
  },
  frame: {
    flexShrink: 1,
    width: '80%',
    maxWidth: sizes.dialogMaxWidth,
    height: sizes.viewfinder,
    borderRadius: radii.sheet,
    borderWidth: sizes.viewfinderBorder,
    borderColor: colors.accentFill,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  problem: { flex: 1 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  action: { minWidth: sizes.dialogMaxWidth / 2 },
  explanation: { maxWidth: sizes.dialogMaxWidth, marginBottom: spacing.sm },
}));
