import type { ProductResponse } from '../../api';
import { ActionBar } from '../../components/ActionBar';
import {
  AlertButton,
  AlertsUnsupportedNote,
} from '../../components/Alerts/AlertActions';
import { AddToListButton } from '../../components/Lists/AddToListActions';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';

export function ProductActionBar({ product }: { product: ProductResponse }) {
  const { isWide } = useWindowLayout();
  return (
    <ActionBar isInline={isWide}>
      <AlertsUnsupportedNote
        stores={product.offers.map(offer => offer.store)}
      />
      <AddToListButton product={product} />
      <AlertButton product={product} />
    </ActionBar>
  );
}
