import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyles } from '../libs/theme';
import { useLayoutLock } from './LayoutLock';
import { ToastHost } from './ToastHost';

/** Tells the enclosing overlay whether a nested one covers it. Null outside any overlay. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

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
  const setIsParentCovered = useContext(CoverContext);
  const [isCovered, setIsCovered] = useState(false);
  const isOutermost = setIsParentCovered === null;
  useLayoutLock(isVisible && isOutermost);

  useEffect(() => {
    if (!isVisible || !setIsParentCovered) {
      return undefined;
    }
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [isVisible, setIsParentCovered]);

  const layer = (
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
      <CoverContext value={setIsCovered}>{children}</CoverContext>
      <ToastHost hostId={hostId} />
    </KeyboardAvoidingView>
  );

  // When two modals close together, iOS dismisses only the inner one, and the outer one then
  // blocks every touch: https://github.com/react/react-native/issues/54856
  if (setIsParentCovered && Platform.OS === 'ios') {
    return isVisible && <FullWindowOverlay>{layer}</FullWindowOverlay>;
  }
  return (
    <Modal
      // Hides a covered modal from a browser's screen reader. React Native's types lack `inert`.
      {...{ inert: isCovered }}
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {layer}
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
