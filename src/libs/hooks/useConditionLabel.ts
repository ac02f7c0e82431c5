import { useTranslation } from 'react-i18next';

import type { Condition } from '../../api';

/** The label to show beside a price. A new item has none. */
export function useConditionLabel(
  condition: Condition | null,
): string | undefined {
  const { t } = useTranslation('catalog');
  return condition && condition !== 'new'
    ? t(`conditions.${condition}`)
    : undefined;
}
