export const coupons = {
  title: 'Coupons',
  searchPlaceholder: 'Store, offer or code',
  featured: 'Featured',
  inStore: 'In store',
  online: 'Online',
  noExpiry: 'No end date',
  end: 'That’s every coupon we have',
  empty: {
    title: 'No coupons right now',
    message: 'New codes arrive often. Check back soon.',
  },
  noResults: {
    title: 'No matching coupons',
    message: 'Check the spelling, or try a store’s name.',
    action: 'Show all coupons',
  },
  sheet: {
    noCode: 'No code needed',
    onlineHint: 'Enter the code at checkout.',
    automaticHint: 'The store applies it at checkout.',
    scanHint: 'Show this at the register.',
    printHint: 'Print it and take it to the store.',
    barcode: 'Barcode for {{code}}',
    print: 'Print',
    printTitle: '{{store}} coupon',
    printFailed:
      'The coupon couldn’t be printed. Check your connection and try again.',
  },
} as const;
