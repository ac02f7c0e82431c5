import { Image } from 'expo-image';
import { View } from 'react-native';

import { useImageSource } from '../libs/hooks/useImageSource';
import { avatarColors, avatarSizes, createStyles, radii } from '../libs/theme';
import { Text } from './Text';

interface StoreAvatarProps {
  store: { name: string; logo_url?: string | null };
  size?: keyof typeof avatarSizes;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

/** The store's logo, or its initial on a color derived from its name. */
export function StoreAvatar({
  store: { name, logo_url: logoUrl },
  size = 'md',
}: StoreAvatarProps) {
  const styles = useStyles();
  const { source, onError } = useImageSource(logoUrl);
  const dimensions = { width: avatarSizes[size], height: avatarSizes[size] };
  if (source) {
    return (
      <View aria-hidden style={styles.avatar}>
        <Image
          source={source}
          recyclingKey={source}
          alt=""
          contentFit="contain"
          onError={onError}
          style={[styles.logo, dimensions]}
        />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        dimensions,
        { backgroundColor: getAvatarColor(name) },
      ]}
    >
      <Text weight="bold" color="onAvatar" allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  // Keeps a dark logo with a transparent background visible in the dark scheme.
  logo: { backgroundColor: colors.imageBackground },
}));
