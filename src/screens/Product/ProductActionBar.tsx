import type { ProductResponse } from '../../api';
import { ActionBar } from '../../components/ActionBar';
import { AddToListButton } from '../../components/Lists/AddToListActions';

export function ProductActionBar({ product }: { product: ProductResponse }) {
  return (
    <ActionBar>
      <AddToListButton product={product} />
    </ActionBar>
  );
}
