export const search = {
  recent: {
    title: 'Recent searches',
    clear: 'Clear',
    cleared: 'Recent searches cleared',
    remove: 'Remove {{query}} from recent searches',
  },
  browse: 'Browse by category',
  totalsNote: 'Prices include shipping',
  correctedQuery: 'Showing results for',
  partialMatch: 'No exact match. These are the closest results.',
  inferredCategory: 'Showing the category',
  end: 'That’s everything we found',
  offline:
    'Search needs a connection. We’ll try again when you’re back online.',
  empty: {
    title: 'No results',
    message:
      'Check the spelling, use fewer words, or try the part number or barcode digits.',
    filteredMessage:
      'Nothing matches with these filters. Remove them to see more.',
    clearFilters: 'Clear filters',
    newSearch: 'Start a new search',
  },
  filters: {
    title: 'Sort and filter',
    sort: 'Sort by',
    sorts: { best_match: 'Best match', lowest_price: 'Lowest price' },
    category: 'Category',
    allCategories: 'All',
    price: 'Price',
    priceHeading: 'Price, with shipping',
    min: 'Minimum',
    max: 'Maximum',
    anyPrice: 'Any',
    under: 'Under {{maximum}}',
    over: 'Over {{minimum}}',
    between: '{{minimum}} – {{maximum}}',
    reversedRange: 'Enter at least the minimum',
    reset: 'Reset',
    apply: 'Show results',
  },
} as const;
