import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps,
} from 'react-native';

import { useTheme } from '../libs/theme';

/** On Android a scroll view passes itself as `children`, so every prop is forwarded. */
export function RefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
