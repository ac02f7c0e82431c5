export const privacy = {
  title: 'Privacy',
  link: 'Privacy policy',
  summary: {
    title: 'No ads, no trackers',
    message:
      'Lowtag has no analytics or advertising code, sets no cookies and doesn’t sell your data.',
  },
  topics: {
    device: {
      title: 'On your device',
      text: 'Your sign-in, lists, settings, recent searches, chosen ZIP code and recently viewed prices are kept here so that Lowtag works offline. As a guest, your lists stay on this device. Uninstalling the app, or clearing this site’s data in your browser, removes them.',
    },
    account: {
      title: 'With an account',
      text: 'We store your email address, a hash of your password, your lists and the purchases you note on them, your alerts, saved searches and preferences (including a home ZIP code, if you set one), the notifications we sent you and whether you read them, and the deals and codes you report. Curators see how many people reported something, not who.\n\nFor each signed-in device we keep a random id and its kind (iOS, Android or web), so that alerts reach it. We email you only for alerts you asked for and for confirmation or reset codes.',
    },
    location: {
      title: 'Location and camera',
      text: 'If you allow it, your position, rounded to about 100 meters, is sent with requests for nearby offers. Neither your device nor our server saves it. The camera picture never leaves your device: only the scanned code is sent, to look up the product.',
    },
    requests: {
      title: 'Requests to our server',
      text: 'Our server sees your IP address and what you search for while it answers, and doesn’t log them. To slow down password guessing and abuse, it counts attempts for up to a day under a scrambled form of your IP or email address.',
    },
    stores: {
      title: 'Stores',
      text: 'Product pictures can load from a store’s own servers, which then see your IP address. When you go to a store or open directions, that site’s or app’s privacy policy applies. Lowtag never stores your store logins or payment details.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'Your account stays until you delete it. Notifications are removed after 90 days. A list, alert or search that you delete stays on our server for 90 days, so that your other devices delete it too. Backups hold deleted data until they are replaced. A device that hasn’t been used for 90 days is signed out.',
    },
  },
  contact: {
    title: 'Contact',
    text: 'For questions about your data, or a copy of it, write to the team that runs Lowtag.',
  },
  deletion: {
    warning: 'This can’t be undone',
    message:
      'This permanently removes your email address and password, lists, alerts, saved searches, preferences, reports and notifications from our server, and signs out all your devices.',
    signInPrompt: 'Sign in to the account that you want to delete.',
    signedInAs: 'You’re signed in as {{email}}.',
  },
} as const;
