import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SecureHost } from '../../components/GoToStore/SecureHost';
import { IconButton } from '../../components/IconButton';
import { useCopyCode } from '../../libs/hooks/useCopyCode';
import { createStyles, sizes, spacing } from '../../libs/theme';

/** The bar is visible before the page reports any progress. */
const MIN_PERCENT = 5;

interface BrowserHeaderProps {
  url: string;
  /** From 0 to 1. The bar disappears at 1. */
  progress: number;
  onClose: () => void;
}

export function BrowserHeader({ url, progress, onClose }: BrowserHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation(['store', 'common']);
  const percent = Math.max(Math.round(progress * 100), MIN_PERCENT);
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
      />
      <View style={styles.host}>
        <SecureHost url={url} />
      </View>
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('browser.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

/** Keeps the code at hand, since checkout often overwrites the clipboard. */
export function CouponStrip({ code }: { code: string }) {
  const { t } = useTranslation(['store', 'catalog']);
  const copyCode = useCopyCode();
  return (
    <Banner
      variant="strip"
      icon="ticket-percent-outline"
      title={t('browser.code', { code })}
      trailing={
        <Button
          variant="text"
          label={t('catalog:couponCode.copy')}
          aria-label={t('catalog:couponCode.copyLabel', { code })}
          onPress={() => copyCode(code)}
        />
      }
    />
  );
}

const useStyles = createStyles(colors => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  host: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    marginRight: sizes.touchTarget,
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: sizes.borderThick,
    backgroundColor: colors.accentFill,
  },
}));
