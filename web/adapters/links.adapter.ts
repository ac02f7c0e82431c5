import type {
  ExternalApps,
  IncomingLinks,
  StoreBrowser,
} from '../../src/types/adapters';

/** The opened page gets neither a reference to this window nor its address. */
export function openInNewTab(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}

/** A link loads a new page, so none arrives while the app runs. */
export const incomingLinks: IncomingLinks = {
  getInitialUrl: async () => window.location.href,
  subscribe: () => () => undefined,
};

export const externalApps: ExternalApps = {
  openUrl: async url => openInNewTab(url),
  openSettings: null,
  openDirections: async ({ latitude, longitude }) =>
    openInNewTab(
      `https://www.openstreetmap.org/directions?to=${latitude},${longitude}`,
    ),
};

export const storeBrowser: StoreBrowser = {
  kind: 'external',
  openPage: openInNewTab,
};
