import { useTranslation } from 'react-i18next';

import { useIsNarrow } from './useIsNarrow';

export function useSearchPlaceholder(): string {
  const { t } = useTranslation('catalog');
  return t(useIsNarrow() ? 'shortSearchPlaceholder' : 'searchPlaceholder');
}
