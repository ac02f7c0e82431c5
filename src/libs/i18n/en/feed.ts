export const feed = {
  all: 'All',
  forYou: 'For you',
  todayOnly: 'Today only',
  newDeals: 'New deals',
  end: 'You’re all caught up',
  empty: {
    title: 'No deals right now',
    message: 'Check back soon, or search for a product to compare its prices.',
    action: 'Search products',
  },
  emptyFiltered: {
    title: 'No deals here right now',
    message: 'Try another filter, or check back later.',
    action: 'Show all deals',
  },
} as const;
