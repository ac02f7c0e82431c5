import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { avatarSizes, createStyles, radii } from '../../../libs/theme';

/** Leads the row of a record that has no image. */
export function RecordIcon({ name }: { name: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} color="accentText" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accentSurface,
  },
}));
