import type { ScrollViewProps } from 'react-native';

import type { ProductResponse } from '../../api';
import { PaneImage } from '../../components/PaneImage';
import { PriceHistory } from '../../components/PriceHistory/PriceHistory';
import { ScreenContent } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { ProductActionBar } from './ProductActionBar';
import { ProductSummary } from './ProductSummary';
import { RelatedCoupons } from './RelatedCoupons';

/** Surrounds the offers in `children` with the product's other sections, in one or two panes. */
export function ProductLayout({
  product,
  children,
  ...props
}: ScrollViewProps & { product: ProductResponse }) {
  return useWindowLayout().isWide ? (
    <TwoPanes
      {...props}
      leading={
        <>
          <PaneImage item={product} />
          <ProductSummary product={product} />
          <ProductActionBar product={product} />
          <PriceHistory productId={product.id} />
        </>
      }
    >
      {children}
      <RelatedCoupons product={product} />
    </TwoPanes>
  ) : (
    <>
      <ScreenContent {...props}>
        <ProductSummary product={product} />
        {children}
        <PriceHistory productId={product.id} />
        <RelatedCoupons product={product} />
      </ScreenContent>
      <ProductActionBar product={product} />
    </>
  );
}
