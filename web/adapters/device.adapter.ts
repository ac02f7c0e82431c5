import type {
  BackgroundFetch,
  Connectivity,
  HapticFeedback,
  Haptics,
  IdGenerator,
  Lifecycle,
  SplashScreen,
  SystemTheme,
} from '../../src/types/adapters';

/** Browsers run a hidden tab's timers at most once a minute. */
const BACKGROUND_INTERVAL_MS = 60_000;

const VIBRATION_PATTERNS_MS: Record<HapticFeedback, number[]> = {
  selection: [10],
  success: [20],
  error: [30, 60, 30],
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};

export const lifecycle: Lifecycle = {
  isActive: () => !document.hidden,
  subscribe(listener) {
    const reportState = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};

/** Runs the task while the tab is open but hidden. */
export function createBackgroundFetch(): BackgroundFetch {
  let timerId: number | undefined;
  return {
    async startTask(task) {
      window.clearInterval(timerId);
      timerId = window.setInterval(() => {
        if (document.hidden) {
          task().catch(error =>
            console.warn('The background task failed.', String(error)),
          );
        }
      }, BACKGROUND_INTERVAL_MS);
    },
    stopTask: async () => window.clearInterval(timerId),
  };
}

export const haptics: Haptics = {
  playFeedback(feedback) {
    // Safari lacks `vibrate`, and Chromium logs an error for a call before the first gesture.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(VIBRATION_PATTERNS_MS[feedback]);
    }
  },
};

export const idGenerator: IdGenerator = {
  generateId: () => crypto.randomUUID(),
};

/** public/index.html holds the splash screen. */
export const splashScreen: SplashScreen = {
  hide: async () => document.getElementById('splash')?.remove(),
};

export const systemTheme: SystemTheme = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
