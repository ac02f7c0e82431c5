export const deal = {
  title: 'Deal',
  note: 'From our curator',
  source: 'Found on {{site}}',
  allOffers: 'Compare all offers',
  offerSummary_one: '1 offer at {{price}}',
  offerSummary_other: '{{count}} offers from {{price}}',
  expiredTitle: 'This deal has ended',
  expiredMessage: 'The store may charge a different price now.',
  priceChangedMessage: 'It now costs more, or it’s out of stock.',
  notFound: {
    title: 'Deal not found',
    message: 'It was removed, or the link is wrong.',
  },
} as const;
