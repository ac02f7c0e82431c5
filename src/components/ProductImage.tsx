import { Image } from 'expo-image';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Category } from '../api';
import { useImageSource, type ImageSize } from '../libs/hooks/useImageSource';
import { createStyles, radii, spacing } from '../libs/theme';
import { CATEGORY_ICONS } from './categoryIcons';
import { Icon } from './Icon';

interface ProductImageProps {
  url: string | null | undefined;
  /** Selects the icon that replaces a missing image. */
  category?: Category;
  /** The side of a square image. Without it, `style` sets the dimensions. */
  size?: number;
  /** The file to request, for an uploaded image. */
  imageSize?: ImageSize;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the product's title is always beside it. */
export function ProductImage({
  url,
  category = 'other',
  size,
  imageSize,
  style,
}: ProductImageProps) {
  const styles = useStyles();
  const { source, onError } = useImageSource(url, imageSize);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !source && styles.placeholder,
        { width: size, height: size },
        style,
      ]}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={source}
          alt=""
          contentFit="contain"
          onError={onError}
          style={styles.image}
        />
      ) : (
        <Icon
          name={CATEGORY_ICONS[category]}
          size={size === undefined ? 'xl' : 'lg'}
          color="textMuted"
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.imageBackground,
  },
  placeholder: { backgroundColor: colors.surface },
  image: { width: '100%', height: '100%' },
}));
