import { Appearance } from 'react-native';

import type { SystemTheme } from '../types/adapters';

export const systemTheme: SystemTheme = {
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
