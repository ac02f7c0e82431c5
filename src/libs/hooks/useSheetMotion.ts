import { useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
} from 'react-native';

import { durations, spacing } from '../theme';
import { useReducedMotion } from './useDevice';

const DISMISS_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

function slideToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: durations.transition,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in on mount, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : height / 2),
  );

  useEffect(() => slideToRest(translateY), [translateY]);

  const responder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > spacing.xs,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderTerminate: () => slideToRest(translateY),
        onPanResponderRelease: (_, { dy }) => {
          // `onDismiss` may keep the sheet open, for example to confirm a discard.
          slideToRest(translateY);
          if (dy > DISMISS_DISTANCE) {
            onDismiss();
          }
        },
      }),
    [onDismiss, translateY],
  );

  return { translateY, dragHandlers: responder.panHandlers };
}
