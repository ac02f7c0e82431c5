export const saved = {
  title: 'Saved',
  segments: { lists: 'Lists', alerts: 'Alerts', searches: 'Searches' },
  loadFailed: 'We couldn’t reach your account. What you saved is safe.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  lists: {
    emptyTitle: 'No lists yet',
    emptyMessage:
      'Keep what you plan to buy in one place and see the cheapest way to get it.',
    create: 'Create a list',
    count_one: '1 list',
    count_other: '{{count}} lists',
    guestNote: 'These lists are on this device only.',
    signIn: 'Sign in to sync',
  },
  searches: {
    count_one: '1 saved search',
    count_other: '{{count}} saved searches',
    save: 'Save search',
    isSaved: 'Saved',
    unsave: 'Saved. Remove this saved search',
    saved: 'Search saved',
    view: 'View',
    remove: 'Remove {{title}} from saved searches',
    removed: 'Saved search removed',
    emptyTitle: 'No saved searches yet',
    emptyMessage:
      'Tap “Save search” above your results, then rerun it here with its filters.',
    search: 'Search products',
    guestTitle: 'Keep your searches',
    guestMessage:
      'Sign in to save a search with its filters and rerun it on any device.',
    signIn: 'Sign in',
  },
  errors: {
    saved_search_limit_reached:
      'You have 50 saved searches, the limit. Remove one to save another.',
  },
} as const;
