import { curatorForms } from './curatorForms';

export const curator = {
  ...curatorForms,
  title: 'Curator mode',
  summary: 'Deals, coupons, prices and sources',
  sections: {
    deals: 'Deals',
    review: 'Review',
    sources: 'Sources',
    coupons: 'Coupons',
    products: 'Products',
    stores: 'Stores',
  },
  states: { draft: 'Drafts', live: 'Live', expired: 'Expired' },
  listEnd: 'That’s everything.',
  notFound: {
    title: 'No longer here',
    message: 'Another curator may have removed it.',
    action: 'Go back',
  },
  actions: {
    expire: 'Expire',
    feature: 'Feature',
    unfeature: 'Unfeature',
    featured: 'Featured for shoppers',
    unfeatured: 'No longer featured',
  },
  deals: {
    add: 'New deal',
    edit: 'Edit deal',
    team: 'Team',
    teamLabel: 'Include other curators’ deals',
    untitled: 'Untitled deal',
    source: 'via {{site}}',
    starts: 'Starts {{date}}',
    complete: 'Finish',
    update: 'Update',
    publishingErrors: {
      title: 'Needs a title',
      store: 'Needs a store',
      price: 'Needs a price',
      expiry: 'Already ended',
    },
    preview: 'Preview in the feed',
    origins: 'As the sites wrote it',
    openOrigin: 'Open on {{site}}',
    details: 'Details',
    schedule: 'When and where',
    automaticCategory: 'Automatic',
    allLocations: 'All locations',
    address: '{{address}}, {{city}}, {{state}} {{zip}}',
    featuredHint: 'Gets the Hot badge',
    flagMessage:
      'The store now charges more or is out of stock, so this deal is left out of price comparisons. Update the price, or expire the deal.',
    expiredMessage:
      'To bring it back, pick a new last day or clear it, then publish again.',
    saveDraft: 'Save draft',
    draftSaved: 'Draft saved',
    saved: 'Deal saved',
    publish: {
      label: 'Publish',
      again: 'Publish again',
      title: 'Publish this deal?',
      message: '{{title}} for {{price}} at {{store}}',
      confirm: 'Publish deal',
      done: 'Deal published',
    },
    dismiss: {
      label: 'Dismiss',
      dialog: {
        title: 'Is the deal still valid?',
        message:
          'Shoppers stop seeing the warning until the store raises its price again or runs out.',
        confirmLabel: 'Dismiss warning',
      },
      done: 'Warning dismissed',
    },
    discard: {
      label: 'Discard',
      dialog: {
        title: 'Discard this draft?',
        message:
          'It’s deleted for every curator, and its source won’t send it again.',
        confirmLabel: 'Discard draft',
      },
      done: 'Draft discarded',
    },
    expire: {
      dialog: {
        title: 'Expire this deal?',
        message:
          'It leaves the feed now. Shared links will show it as expired.',
        confirmLabel: 'Expire deal',
      },
      done: 'Deal expired',
    },
    empty: {
      draft: {
        title: 'No drafts waiting',
        message:
          'Deals from your sources arrive here. You can also write your own.',
      },
      live: {
        title: 'No live deals',
        message: 'Publish a draft to put it in the feed.',
      },
      expired: {
        title: 'No expired deals',
        message: 'Deals that have ended stay here, ready to publish again.',
      },
    },
  },
  coupons: {
    add: 'New coupon',
    edit: 'Edit coupon',
    saved: 'Coupon saved',
    descriptionHint: 'For example: $25 off $250 or more',
    printableHint: 'Only if the store has a printable page of its own.',
    expiredMessage: 'To bring it back, pick a new last day or clear it.',
    expire: {
      dialog: {
        title: 'Expire this coupon?',
        message: 'Shoppers stop seeing it now.',
        confirmLabel: 'Expire coupon',
      },
      done: 'Coupon expired',
    },
    empty: {
      live: {
        title: 'No live coupons',
        message: 'Add a promo code or a printable coupon for a store.',
      },
      expired: {
        title: 'No expired coupons',
        message: 'Coupons that have ended stay here.',
      },
    },
  },
  stores: {
    add: 'New store',
    edit: 'Edit store',
    saved: 'Store saved',
    kinds: { online: 'Online', local: 'In store', both: 'Online and in store' },
    noAlerts: 'No alerts',
    websiteHint: 'Links to this site are matched to the store.',
    alertsHint: 'Its prices can trigger shoppers’ alerts',
    empty: {
      title: 'No stores yet',
      message: 'Every deal, coupon and price belongs to a store.',
    },
  },
  products: {
    add: 'New product',
    edit: 'Edit product',
    saved: 'Product saved',
    pick: 'Search or scan',
    linked: 'Linked product',
    pickerHint: 'Adds price history, comparison and alerts to the deal.',
    pickerIdle: 'Search by name or part number, or scan the barcode.',
    scannedDeal: 'That code is for a deal without a product.',
    upcHint: 'The digits under the barcode.',
    idle: {
      title: 'Find a product',
      message: 'Correct its details and prices, or add one that’s missing.',
    },
    empty: {
      title: 'No products found',
      message: 'Check the spelling, or add it as a new product.',
    },
  },
  offers: {
    title: 'Store prices',
    add: 'New price',
    edit: 'Correct price',
    saved: 'Price saved',
    shipping: '{{price}} shipping',
    seen: 'Checked {{age}}',
    shippingHint: 'Empty if not listed.',
    effect:
      'Shoppers see this at once, and a drop can trigger alerts. The store’s next feed or recheck replaces it.',
    empty: {
      title: 'No prices yet',
      message: 'Add what a store charges, so shoppers can compare.',
    },
  },
  review: {
    reports: {
      label: 'Reports',
      types: { deal: 'Deal', coupon: 'Coupon' },
      ended_one: '1 says it ended',
      ended_other: '{{count}} say it ended',
      codeFailed: '{{code}} failed for {{count}}',
      codeWorked: 'Worked for {{count}}',
      dismiss: 'Dismiss',
      dismissLabel: 'Dismiss the reports on {{title}}',
      dismissed: 'Reports dismissed',
      empty: {
        title: 'No reports to review',
        message:
          'Deals and codes that shoppers report as ended or failing appear here.',
      },
    },
    prices: {
      label: 'Held prices',
      usualPrice: 'usually {{price}}',
      check: 'Check',
      accept: {
        label: 'Accept',
        title: 'Accept this price?',
        message:
          'Shoppers will see {{price}} at {{store}}, and it can trigger their alerts.',
        confirm: 'Accept price',
        done: 'Price accepted',
      },
      reject: {
        label: 'Reject',
        title: 'Reject this price?',
        message:
          '{{price}} at {{store}} stays hidden, also if the store sends it again.',
        confirm: 'Reject price',
        done: 'Price rejected',
      },
      empty: {
        title: 'No prices to review',
        message:
          'A price far below the usual one waits here before shoppers see it.',
      },
    },
    deals: {
      label: 'Changed',
      empty: {
        title: 'No changed deals',
        message:
          'A live deal appears here when its store charges more or runs out.',
      },
    },
  },
} as const;
