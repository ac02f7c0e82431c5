export const product = {
  title: 'Compare prices',
  totalsNote: 'Totals include shipping',
  outOfStock: 'Out of stock',
  deal: 'Deal',
  preferred: 'Preferred',
  lowest: 'Lowest',
  difference: '+{{price}}',
  freeShipping: 'Free shipping',
  paidShipping: 'Incl. {{shipping}} shipping',
  unlistedShipping: 'Shipping not listed',
  checked: 'Checked {{age}}',
  allCoupons: 'Show all {{count}} coupons',
  outOfStockEverywhere: 'Out of stock at every store we track',
  noOffersMessage:
    'None of the stores we track lists a price for this product.',
  notFound: {
    title: 'Product not found',
    message: 'The link may be wrong, or the product was removed.',
  },
} as const;
