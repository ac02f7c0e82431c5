import { useId, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';

import { createStyles } from '../libs/theme';
import { ToastHost } from './ToastHost';

interface OverlayProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  position: 'center' | 'bottom';
  /** Called for the scrim, Android's back button and the Escape key. */
  onClose: () => void;
}

/** The modal layer of sheets and dialogs. It keeps its content above the keyboard. */
export function Overlay({
  label,
  isVisible,
  position,
  onClose,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const hostId = useId();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, styles[position]]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
        <ToastHost hostId={hostId} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
