import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS } from '../libs/utils/time';
import type { Adapters, Unsubscribe } from '../types/adapters';

export interface DeviceState {
  isOnline: boolean;
  /** Whether the app is in the foreground. */
  isActive: boolean;
  isMotionReduced: boolean;
  /** Epoch milliseconds, updated each minute and on return to the foreground. */
  now: number;
}

export function createDeviceStore({
  clock,
  lifecycle,
}: Adapters): StoreApi<DeviceState> {
  return createStore<DeviceState>()(() => ({
    isOnline: true,
    isActive: lifecycle.isActive(),
    isMotionReduced: false,
    now: clock.now(),
  }));
}

/** Keeps `store` current until the returned function is called. */
export function watchDevice(
  store: StoreApi<DeviceState>,
  { clock, connectivity, lifecycle }: Adapters,
): Unsubscribe {
  const setMotionReduced = (isMotionReduced: boolean) =>
    store.setState({ isMotionReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  const motionSubscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setMotionReduced,
  );
  const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
    store.setState({ isOnline }),
  );
  const unsubscribeLifecycle = lifecycle.subscribe(isActive =>
    store.setState({ isActive, now: clock.now() }),
  );
  const timer = setInterval(
    () => store.setState({ now: clock.now() }),
    MINUTE_MS,
  );
  return () => {
    motionSubscription.remove();
    unsubscribeConnectivity();
    unsubscribeLifecycle();
    clearInterval(timer);
  };
}
