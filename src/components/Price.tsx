import { useTranslation } from 'react-i18next';

import { createStyles, fixedHeightFontScale } from '../libs/theme';
import { formatPrice } from '../libs/utils/money';
import { Text, type TextProps } from './Text';

interface PriceProps extends Omit<TextProps, 'children' | 'style'> {
  cents: number;
}

export function Price({ cents, variant = 'title', ...props }: PriceProps) {
  return (
    <Text
      variant={variant}
      weight="bold"
      // At 200%, "$12,999.99" in the display size is wider than a phone.
      maxFontSizeMultiplier={
        variant === 'display' ? fixedHeightFontScale : undefined
      }
      {...props}
    >
      {formatPrice(cents)}
    </Text>
  );
}

/** A struck-through former price. */
export function ListPrice({
  cents,
  variant = 'footnote',
  ...props
}: PriceProps) {
  const styles = useStyles();
  const { t } = useTranslation('catalog');
  const price = formatPrice(cents);
  return (
    <Text
      variant={variant}
      color="textMuted"
      aria-label={t('listPrice', { price })}
      {...props}
      style={styles.listPrice}
    >
      {price}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  listPrice: { textDecorationLine: 'line-through' },
}));
