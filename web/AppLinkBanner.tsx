import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../src/components/Icon';
import { IconButton } from '../src/components/IconButton';
import { Text } from '../src/components/Text';
import { createStyles, sizes, spacing, useTheme } from '../src/libs/theme';
import type { TopBanner } from '../src/navigation/WindowFrame';

const SHARED_PATH = /^\/app\/((?:deals|products)\/[\w-]+)\/?$/;

/** A desktop has no app to open. */
const MOBILE_MEDIA_QUERY = '(pointer: coarse), (max-width: 600px)';

function findAppLink(): string | null {
  const path = SHARED_PATH.exec(window.location.pathname)?.[1];
  return path && window.matchMedia(MOBILE_MEDIA_QUERY).matches
    ? `lowtag://${path}`
    : null;
}

/** Offers to open the app, on the screen that a shared link loaded. */
export function AppLinkBanner({ route }: ComponentProps<TopBanner>) {
  const styles = useStyles();
  const { t } = useTranslation('appLink');
  const { colors } = useTheme();
  const [initialRouteKey] = useState(route.key);
  const [appLink, setAppLink] = useState(findAppLink);
  if (!appLink || route.key !== initialRouteKey) {
    return null;
  }
  const linkStyle = {
    display: 'flex',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    color: colors.accentText,
    textDecoration: 'none',
  };
  return (
    <View style={styles.banner}>
      <Icon name="tag" color="accentFill" />
      <Text variant="footnote" weight="semibold" style={styles.title}>
        {t('title')}
      </Text>
      <a href={appLink} style={linkStyle}>
        <Text weight="bold" color="accentText">
          {t('action')}
        </Text>
      </a>
      <IconButton
        icon="close"
        size="sm"
        label={t('dismiss')}
        onPress={() => setAppLink(null)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.listGutter,
    paddingRight: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
  title: { flex: 1 },
}));
