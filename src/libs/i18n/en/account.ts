export const account = {
  title: 'Account',
  version: 'Lowtag {{version}}',
  guest: {
    title: 'Take your lists everywhere',
    message:
      'Sign in to sync your lists, save searches and hear when a price drops.',
  },
  curator: 'Curator',
  sync: {
    done: 'Signed in',
    pending_one: '1 change to sync',
    pending_other: '{{count}} changes to sync',
  },
  sections: {
    shopping: 'Shopping',
    alerts: 'Price alerts',
    appearance: 'Appearance',
    security: 'Sign-in',
  },
  selection: { none: 'None chosen', count: '{{count}} chosen' },
  categories: {
    title: 'Preferred categories',
    message: 'Their deals appear under “For you” in the feed.',
  },
  stores: {
    title: 'Preferred stores',
    message:
      'They appear under “For you” and get a star when you compare prices.',
    failed: 'We couldn’t load the stores',
    empty: 'No stores yet. Check back soon.',
  },
  zip: {
    title: 'Home ZIP code',
    unset: 'Not set',
    message: 'We use it to find deals and alerts from stores near you.',
    field: 'ZIP code',
    remove: 'Remove',
    saved: 'Home set to {{city}}, {{state}}',
  },
  email: {
    title: 'Email alerts',
    guest: 'Sign in to get them',
    off: 'Off',
    recipient: 'Sent to {{email}}',
    sendingCode: 'Sending you a code…',
  },
  push: {
    title: 'Push alerts',
    granted: 'On for this device',
    requestable: 'Off for this device',
    blocked: 'Off in device settings',
    unavailable: 'Not available on this device',
    request: 'Turn on',
    openSettings: 'Settings',
  },
  appearance: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Changes not synced yet',
    message: 'They stay on this device and sync when you sign in here again.',
    confirm: 'Sign out anyway',
    done: 'Signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This deletes {{email}} with its lists, alerts and saved searches, on all your devices. It can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  errors: {
    email_not_confirmed: 'Confirm your email first, under Account.',
    invalid_zip: 'Enter a 5-digit ZIP code',
    unknown_zip: 'We couldn’t find that ZIP code',
    zip_without_coordinates:
      'We can’t place that ZIP code on a map. Try one nearby.',
  },
} as const;
