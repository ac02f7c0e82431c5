export const store = {
  goToStore: 'Go to store',
  notice: {
    title: 'Go to {{store}}',
    message:
      'You’ll buy from {{store}}, not from Lowtag. Prices and stock can change, so check the total before you pay.',
    privacy: 'Lowtag never stores your store login or payment details.',
    codeCopied: 'Code copied. Paste it at checkout.',
    confirm: 'Continue to store',
    insecure: 'This store’s link isn’t secure, so we didn’t open it.',
  },
  browser: {
    secureHost: 'Secure connection to {{host}}',
    progress: 'Loading the page',
    previousPage: 'Previous page',
    reload: 'Reload',
    openExternally: 'Open in browser',
    openFailed: 'No browser on this device could open the page.',
    code: 'Code {{code}}',
    failures: {
      'load-failed': {
        title: 'This page didn’t load',
        message:
          'The store may be busy. Try again, or open it in your browser.',
        action: 'Retry',
      },
      offline: {
        title: 'You’re offline',
        message: 'Connect to the internet to open the store.',
        action: 'Retry',
      },
      insecure: {
        title: 'That page isn’t secure',
        message:
          'The store sent you to a page without encryption, so we didn’t open it.',
        action: 'Back to the store',
      },
    },
  },
  share: {
    label: 'Share',
    copied: 'Link copied',
    failed: 'The link couldn’t be shared. Try again.',
  },
} as const;
