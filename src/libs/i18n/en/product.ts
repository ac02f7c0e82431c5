export const product = {
  title: 'Compare prices',
  totalsNote: 'Totals include shipping',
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
  noOffersMessage: 'No store we track lists a price for it.',
  notFound: {
    title: 'Product not found',
    message: 'It was removed, or the link is wrong.',
  },
} as const;
