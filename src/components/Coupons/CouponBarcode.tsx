import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Barcode } from '../../api';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../libs/theme';

interface CouponBarcodeProps {
  barcode: Barcode;
  label: string;
}

/** Render it in the light scheme: scanners expect dark bars. */
export function CouponBarcode({ barcode, label }: CouponBarcodeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width="100%"
        height={sizes.row}
        viewBox={`0 0 ${barcode.width} 1`}
        preserveAspectRatio="none"
      >
        <Path d={barcode.path} fill={colors.text} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    paddingVertical: spacing.lg,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
