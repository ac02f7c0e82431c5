import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** To confirm from a sheet, render this inside the sheet: iOS presents only nested modals. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      position="center"
      onClose={onCancel}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" weight="bold" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '80%',
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  message: { marginBottom: spacing.md },
}));
