import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouponResponse } from '../../api';
import { useCopyCode } from '../../libs/hooks/useCopyCode';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { joinLabel } from '../../libs/utils/text';
import { Icon } from '../Icon';
import { CouponCodeReports } from '../Reports/CodeReports';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCouponTerms } from './useCouponTerms';

interface CouponCardProps {
  coupon: CouponResponse;
  /** For a list without store headers. */
  hasStoreName?: boolean;
  onOpen: (coupon: CouponResponse) => void;
}

/** The text opens the coupon; the stub at its end copies the code. */
export function CouponCard({
  coupon,
  hasStoreName = false,
  onOpen,
}: CouponCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('coupons');
  const terms = useCouponTerms(coupon);
  const featured = coupon.featured && t('featured');
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={joinLabel(
          coupon.description,
          coupon.store.name,
          terms,
          featured,
        )}
        onPress={() => onOpen(coupon)}
        style={styles.details}
      >
        <View style={styles.text}>
          {hasStoreName && (
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {coupon.store.name}
            </Text>
          )}
          {featured && !hasStoreName && (
            <Text variant="footnote" weight="semibold" color="accentText">
              {featured}
            </Text>
          )}
          <Text weight="semibold" numberOfLines={3}>
            {coupon.description}
          </Text>
          <Text variant="footnote" color="textMuted">
            {terms}
          </Text>
        </View>
        {coupon.code === null && (
          <Icon
            name={coupon.printable ? 'printer-outline' : 'chevron-right'}
            color="textMuted"
          />
        )}
      </Touchable>
      {coupon.code !== null && (
        <>
          <View style={styles.stubColumn}>
            <CodeStub code={coupon.code} />
          </View>
          <View style={styles.reports}>
            <CouponCodeReports coupon={coupon} />
          </View>
        </>
      )}
    </View>
  );
}

function CodeStub({ code }: { code: string }) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');
  const copyCode = useCopyCode();
  return (
    <Touchable
      role="button"
      aria-label={t('couponCode.copyLabel', { code })}
      onPress={() => copyCode(code)}
      style={styles.stub}
    >
      <Text weight="bold" color="accentText" align="center" numberOfLines={2}>
        {code}
      </Text>
      <View style={styles.copy}>
        <Icon name="content-copy" size="xs" />
        <Text variant="footnote" weight="semibold">
          {t('couponCode.copy')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  // A long code or large text wraps the stub to a line of its own.
  details: {
    flexGrow: 1,
    flexBasis: '56%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
  stubColumn: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  stub: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
    backgroundColor: colors.accentSurface,
  },
  reports: {
    width: '100%',
    paddingLeft: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.background,
  },
  copy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
