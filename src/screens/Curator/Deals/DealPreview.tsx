import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDealBadges,
  type GetDealBadgesData,
  type ProductResponse,
} from '../../../api';
import { DealCardContent } from '../../../components/DealCard';
import { DraftDealCheck } from '../../../components/DealCheck/DraftDealCheck';
import { Text } from '../../../components/Text';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useNow } from '../../../libs/hooks/useDevice';
import { createStyles, radii, sizes, spacing } from '../../../libs/theme';
import { parsePrice } from '../../../libs/utils/money';
import { useStoreById } from '../hooks';
import type { DealForm } from './useDealForm';

interface DealPreviewProps {
  form: DealForm;
  product: ProductResponse | undefined;
}

/** Returns null unless `text` is a price above zero. */
function readCents(text = ''): number | null {
  const price = parsePrice(text);
  return price.status === 'valid' && price.cents > 0 ? price.cents : null;
}

function useDealBadges(query: GetDealBadgesData['query']) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['curator', 'dealBadges', query],
    queryFn: async ({ signal }) =>
      (await getDealBadges({ client, signal, query })).data,
    placeholderData: keepPreviousData,
  }).data;
}

/** The feed's card and the deal check for the form's current input. */
export function DealPreview({ form, product }: DealPreviewProps) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  const now = useNow();
  const values = useWatch({ control: form.control });
  const store = useStoreById(values.store_id ?? null);
  const dealCents = readCents(values.deal_price_cents);
  const listCents = readCents(values.list_price_cents);
  const badges = useDealBadges({
    deal_price_cents: dealCents,
    list_price_cents: listCents,
    featured: values.featured,
  });
  return (
    <>
      <View style={styles.frame}>
        <Text
          role="heading"
          aria-level={2}
          variant="footnote"
          weight="semibold"
          color="textMuted"
        >
          {t('deals.preview')}
        </Text>
        <View style={styles.card}>
          <DealCardContent
            deal={{
              title: values.title?.trim() || t('deals.untitled'),
              store: { name: store?.name ?? t('fields.store_id') },
              image_url: values.image_url ?? product?.image_url ?? null,
              deal_price_cents: dealCents ?? 0,
              list_price_cents: listCents,
              percent_off: badges?.percent_off ?? null,
              hot: badges?.hot ?? false,
              condition: values.condition ?? 'new',
              price_changed: false,
              price_rating: null,
              state: 'live',
              published_at: new Date(now).toISOString(),
              expires_at: values.expires_at ?? null,
            }}
          />
        </View>
      </View>
      <DraftDealCheck
        fields={{
          product_id: values.product_id,
          store_id: values.store_id,
          deal_price_cents: dealCents,
          list_price_cents: listCents,
          condition: values.condition,
          local: values.local,
          starts_at: values.starts_at,
        }}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  card: { width: sizes.cardMinWidth },
}));
