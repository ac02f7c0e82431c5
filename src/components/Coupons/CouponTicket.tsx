import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouponResponse } from '../../api';
import { useCopyCode } from '../../libs/hooks/useCopyCode';
import {
  createStyles,
  letterSpacings,
  radii,
  sizes,
  spacing,
  ThemeProvider,
} from '../../libs/theme';
import { Icon } from '../Icon';
import { StoreAvatar } from '../StoreAvatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CouponBarcode } from './CouponBarcode';
import { useCouponTerms } from './useCouponTerms';

function getHintKey({ code, local, printable }: CouponResponse) {
  if (code === null) {
    return printable ? 'sheet.printHint' : 'sheet.automaticHint';
  }
  return local ? 'sheet.scanHint' : 'sheet.onlineHint';
}

/** The offer above a perforation, and the way to redeem it below. */
export function CouponTicket({ coupon }: { coupon: CouponResponse }) {
  const styles = useStyles();
  const { t } = useTranslation(['coupons', 'catalog']);
  const terms = useCouponTerms(coupon);
  const copyCode = useCopyCode();
  const { code, barcode } = coupon;
  return (
    <View style={styles.ticket}>
      <View style={styles.half}>
        <StoreAvatar store={coupon.store} size="lg" />
        <Text variant="title" weight="bold" align="center">
          {coupon.description}
        </Text>
        <Text variant="footnote" color="textMuted" align="center">
          {terms}
        </Text>
      </View>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.dashes} />
        <View style={styles.notch} />
      </View>
      <View style={styles.half}>
        {code === null ? (
          <Text variant="headline" weight="bold" align="center">
            {t('sheet.noCode')}
          </Text>
        ) : (
          <Touchable
            role="button"
            aria-label={t('catalog:couponCode.copyLabel', { code })}
            onPress={() => copyCode(code)}
            style={styles.codeButton}
          >
            <Text
              variant="title"
              weight="bold"
              color="accentText"
              align="center"
              style={styles.code}
            >
              {code}
            </Text>
            <Icon name="content-copy" size="sm" />
          </Touchable>
        )}
        {coupon.local && code !== null && barcode && (
          <ThemeProvider scheme="light">
            <CouponBarcode
              barcode={barcode}
              label={t('sheet.barcode', { code })}
            />
          </ThemeProvider>
        )}
        <Text variant="footnote" color="textMuted" align="center">
          {t(getHintKey(coupon))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  ticket: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  half: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  notch: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  // iOS dashes a border only when all four sides have the same width.
  dashes: {
    flex: 1,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
  },
  codeButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  code: { flexShrink: 1, letterSpacing: letterSpacings.code },
}));
