export type Appearance = 'system' | 'light' | 'dark';

export interface SystemTheme {
  /** Colors what the system draws for the app: dialogs, share sheets and the navigation bar. */
  setAppearance(appearance: Appearance): void;
}
