import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getAlertPreview, type AlertPreview } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { usePreference } from '../../libs/hooks/usePreference';
import { parsePrice } from '../../libs/utils/money';
import type { AlertValues } from './alertFields';

export type AlertPreviewResult = UseQueryResult<
  AlertPreview & { hasTarget: boolean }
>;

/** Follows the form. Each keystroke aborts the previous request. */
export function useAlertPreview(
  productId: string,
  { mode, price, newOnly }: AlertValues,
): AlertPreviewResult {
  const client = useApiClient();
  const parsedPrice = parsePrice(price);
  const targetCents =
    mode === 'target' && parsedPrice.status === 'valid' ? parsedPrice.cents : 0;
  const query = {
    target_price_cents: targetCents || undefined,
    new_only: newOnly,
    zip: usePreference('home_zip') ?? undefined,
  };
  return useQuery({
    queryKey: ['alertPreview', productId, query],
    staleTime: 0,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const path = { product_id: productId };
      const { data } = await getAlertPreview({ client, signal, path, query });
      return { ...data, hasTarget: targetCents > 0 };
    },
  });
}
