import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DealResponse, ProductResponse, ProductSummary } from '../../api';
import { useStores } from '../../libs/hooks/useDependencies';
import {
  createStyles,
  radii,
  shadows,
  sizes,
  spacing,
  ThemeProvider,
} from '../../libs/theme';
import { lightColors } from '../../libs/theme/colors';
import {
  summarizeDeal,
  summarizeProduct,
} from '../../libs/utils/productSummary';
import { ActionBarItem } from '../ActionBar';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { AddToListSheet } from './AddToListSheet';

/** Holds the product from the time of the press, because a feed card can be recycled meanwhile. */
function useAddToListSheet() {
  const [product, setProduct] = useState<ProductSummary | null>(null);
  const { toast } = useStores();
  return {
    openSheet: (summary: ProductSummary | null) => {
      // The previous toast's "View" would navigate underneath the sheet.
      toast.getState().dismissToast();
      setProduct(summary);
    },
    sheet: product && (
      <AddToListSheet product={product} onClose={() => setProduct(null)} />
    ),
  };
}

/** The "+" in the corner of a deal card. A deal without a product has none. */
export function AddToListCardButton({ deal }: { deal: DealResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const { openSheet, sheet } = useAddToListSheet();
  return (
    <>
      {deal.product_id !== null && (
        <Touchable
          role="button"
          aria-label={t('add.label', { title: deal.title })}
          onPress={() => openSheet(summarizeDeal(deal))}
          style={styles.cardButton}
        >
          <View style={styles.circle}>
            <ThemeProvider scheme="light">
              <Icon name="plus" />
            </ThemeProvider>
          </View>
        </Touchable>
      )}
      {sheet}
    </>
  );
}

/** For the action bar of a deal. It is disabled for a deal without a product. */
export function AddToListBarItem({ deal }: { deal: DealResponse }) {
  const { t } = useTranslation('lists');
  const { openSheet, sheet } = useAddToListSheet();
  return (
    <>
      <ActionBarItem
        icon="playlist-plus"
        label={t('add.title')}
        disabled={deal.product_id === null}
        onPress={() => openSheet(summarizeDeal(deal))}
      />
      {sheet}
    </>
  );
}

/** For the action bar of a product. */
export function AddToListButton({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const { openSheet, sheet } = useAddToListSheet();
  return (
    <>
      <Button
        variant="secondary"
        icon="playlist-plus"
        label={t('add.title')}
        onPress={() => openSheet(summarizeProduct(product))}
        style={styles.button}
      />
      {sheet}
    </>
  );
}

const useStyles = createStyles(() => ({
  cardButton: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  circle: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // `imageBackground` is light in both schemes.
    backgroundColor: lightColors.background,
    boxShadow: shadows.raised,
  },
  // The button grows, and its default padding would wrap the bar on a narrow phone.
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
