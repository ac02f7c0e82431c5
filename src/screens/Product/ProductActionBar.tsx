import type { ProductResponse } from '../../api';
import { ActionBar } from '../../components/ActionBar';
import {
  AlertButton,
  AlertsUnsupportedNote,
} from '../../components/Alerts/AlertActions';
import { AddToListButton } from '../../components/Lists/AddToListActions';

export function ProductActionBar({ product }: { product: ProductResponse }) {
  return (
    <ActionBar>
      <AlertsUnsupportedNote
        stores={product.offers.map(offer => offer.store)}
      />
      <AddToListButton product={product} />
      <AlertButton product={product} />
    </ActionBar>
  );
}
