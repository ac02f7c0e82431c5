import { createEmitter } from '../../src/libs/utils/emitter';
import type {
  Connectivity,
  Haptics,
  HapticFeedback,
  IdGenerator,
  Lifecycle,
  SplashScreen,
} from '../../src/types/adapters';

export interface FakeConnectivity extends Connectivity {
  /** Changes the reported state only; requests still reach the server. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  setActive(isActive: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: changes.subscribe,
    setActive(value) {
      isActive = value;
      changes.emit(value);
    },
  };
}

export interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
}

export interface FakeSplashScreen extends SplashScreen {
  isVisible: boolean;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  const fake: FakeSplashScreen = {
    isVisible: true,
    async hide() {
      fake.isVisible = false;
    },
  };
  return fake;
}

/** Ids are random because tests and devices share one database. */
export function createFakeIdGenerator(): IdGenerator {
  return {
    generateId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        Math.floor(Math.random() * 16).toString(16),
      ),
  };
}
