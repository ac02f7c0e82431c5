export const appLink = {
  title: 'Have the Lowtag app?',
  action: 'Open in app',
  dismiss: 'Stay in the browser',
} as const;
