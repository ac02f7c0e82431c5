export const introduction = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Start saving',
  progress: 'Page {{page}} of {{total}}',
  slides: {
    compare: {
      title: 'See the real lowest price',
      message:
        'Fresh deals all day, and every store’s price side by side with shipping included.',
    },
    scan: {
      title: 'Scan before you buy',
      message:
        'Point at a barcode in the store to see who sells it for less, or to add it to a list.',
    },
    track: {
      title: 'Never miss a price drop',
      message:
        'Name your price and we’ll tell you when it gets there. Your lists work offline too.',
    },
  },
} as const;
