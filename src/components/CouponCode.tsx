import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyCode } from '../libs/hooks/useCopyCode';
import { useIsNarrow } from '../libs/hooks/useIsNarrow';
import {
  createStyles,
  letterSpacings,
  radii,
  sizes,
  spacing,
} from '../libs/theme';
import { joinLabel } from '../libs/utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CouponCodeProps {
  code: string;
  /** Defaults to "Code at checkout". */
  caption?: string;
}

/** The whole box copies `code`. */
export function CouponCode({ code, caption }: CouponCodeProps) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');
  const copyCode = useCopyCode();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(t('couponCode.copyLabel', { code }), caption)}
      onPress={() => copyCode(code)}
      style={styles.box}
    >
      <View style={styles.text}>
        <Text variant="footnote" color="textMuted">
          {caption ?? t('couponCode.caption')}
        </Text>
        <Text
          variant="headline"
          weight="bold"
          color="accentText"
          style={styles.code}
        >
          {code}
        </Text>
      </View>
      <Icon name="content-copy" size="sm" />
      {!isNarrow && <Text weight="semibold">{t('couponCode.copy')}</Text>}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
  code: { letterSpacing: letterSpacings.code },
}));
