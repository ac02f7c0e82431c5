import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../../libs/theme';
import { getSecureHost } from '../../libs/utils/urls';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface SecureHostProps {
  url: string;
  /** Wraps a long host instead of truncating it. */
  isMultiline?: boolean;
}

/** A lock and the host of an HTTPS `url`. */
export function SecureHost({ url, isMultiline = false }: SecureHostProps) {
  const styles = useStyles();
  const { t } = useTranslation('store');
  const host = (getSecureHost(url) ?? '').replace(/^www\./, '');
  return (
    <View
      accessible
      role="group"
      aria-label={t('browser.secureHost', { host })}
      style={styles.row}
    >
      <Icon name="lock" size="xs" />
      {/* The end of a host names its owner, so the start is what gets cut. */}
      <Text
        weight="semibold"
        numberOfLines={isMultiline ? undefined : 1}
        ellipsizeMode="head"
        style={styles.host}
      >
        {host}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  host: { flexShrink: 1 },
}));
