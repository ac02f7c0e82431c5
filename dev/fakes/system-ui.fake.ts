import type {
  Appearance,
  Clipboard,
  Coordinates,
  ExternalApps,
  Printer,
  PrintJob,
  SharedLink,
  ShareResult,
  Sharing,
  SystemTheme,
} from '../../src/types/adapters';

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const fake: FakeClipboard = {
    text: null,
    async copyText(text) {
      fake.text = text;
    },
  };
  return fake;
}

export interface FakeSharing extends Sharing {
  sharedLinks: SharedLink[];
  result: ShareResult;
}

export function createFakeSharing(): FakeSharing {
  const fake: FakeSharing = {
    sharedLinks: [],
    result: 'shared',
    async shareLink(link) {
      fake.sharedLinks.push(link);
      return fake.result;
    },
  };
  return fake;
}

export interface FakePrinter extends Printer {
  jobs: PrintJob[];
}

export function createFakePrinter(): FakePrinter {
  const jobs: PrintJob[] = [];
  return {
    jobs,
    async printDocument(job) {
      jobs.push(job);
    },
  };
}

export interface FakeExternalApps extends ExternalApps {
  openedUrls: string[];
  destinations: (Coordinates & { name: string })[];
  settingsOpenCount: number;
}

export function createFakeExternalApps(): FakeExternalApps {
  const fake: FakeExternalApps = {
    openedUrls: [],
    destinations: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      fake.openedUrls.push(url);
    },
    async openSettings() {
      fake.settingsOpenCount += 1;
    },
    async openDirections(destination) {
      fake.destinations.push(destination);
    },
  };
  return fake;
}

export interface FakeSystemTheme extends SystemTheme {
  appearance: Appearance;
}

export function createFakeSystemTheme(): FakeSystemTheme {
  const fake: FakeSystemTheme = {
    appearance: 'system',
    setAppearance(appearance) {
      fake.appearance = appearance;
    },
  };
  return fake;
}
