import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { createStyles, shadows, sizes, spacing } from '../../../libs/theme';

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom corner of a list. */
export function AddButton(props: AddButtonProps) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <IconButton
      {...props}
      icon="plus"
      size="lg"
      color="onAccentFill"
      style={[styles.button, { bottom }]}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.listGutter,
    width: sizes.row,
    height: sizes.row,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
}));
