import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../libs/hooks/useDependencies';
import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import { createStyles, radii, shadows, sizes, spacing } from '../libs/theme';
import { navigationWidths, wideSizes } from '../libs/theme/layout';
import type { Toast } from '../stores/toast.store';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

/**
 * A modal covers the app's views, so each overlay has its own host, with a
 * `hostId`. The app's host has none and renders while no overlay is open.
 */
export function ToastHost({ hostId }: { hostId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigationStyle } = useWindowLayout();
  const { toast, hostIds, registerHost, dismissToast } = useStore(
    useStores().toast,
  );

  useEffect(
    () => (hostId ? registerHost(hostId) : undefined),
    [hostId, registerHost],
  );

  if (!toast || hostIds.at(-1) !== hostId) {
    return null;
  }
  // In an overlay, the bottom belongs to the sheet's buttons and the keyboard.
  const offset = hostId
    ? { top: insets.top + spacing.lg }
    : {
        bottom: insets.bottom + sizes.actionBar + spacing.sm,
        marginLeft: navigationWidths[navigationStyle],
      };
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
          role="button"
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
    maxWidth: wideSizes.sheetMaxWidth,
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
