import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { createStyles, shadows, sizes, spacing } from '../../../libs/theme';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom corner of a list. */
export function AddButton(props: AddButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = {
    bottom: insets.bottom + spacing.lg,
    right: insets.right + spacing.xl,
  };
  return (
    <IconButton
      {...props}
      icon="plus"
      size="lg"
      color="onAccentFill"
      style={[styles.button, position]}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    width: sizes.row,
    height: sizes.row,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
}));
