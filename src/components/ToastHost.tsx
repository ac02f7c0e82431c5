import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../libs/hooks/useDependencies';
import { createStyles, radii, shadows, sizes, spacing } from '../libs/theme';
import type { Toast } from '../stores/toast.store';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

/** The app has one host and each overlay its own, since a modal covers the app's views. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { toast, hostIds, registerHost, dismissToast } = useStore(
    useStores().toast,
  );

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (!toast || hostIds.at(-1) !== hostId) {
    return null;
  }
  const offset =
    position === 'top'
      ? { top: insets.top + spacing.lg }
      : { bottom: insets.bottom + sizes.actionBar + spacing.sm };
  return (
    <View style={[styles.host, offset]}>
      <ToastMessage toast={toast} onDismiss={dismissToast} />
    </View>
  );
}

function ToastMessage({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const styles = useStyles();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onDismiss,
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <View style={styles.toast}>
      <Text
        role="alert"
        color="textInverse"
        weight="semibold"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text color="accentTextInverse" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  host: {
    position: 'absolute',
    left: spacing.listGutter,
    right: spacing.listGutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, padding: spacing.lg },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
