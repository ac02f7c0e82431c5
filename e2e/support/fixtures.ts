import { test as base, expect, type Page } from '@playwright/test';
import { createIntroductionStore } from '../../src/stores/introduction.store';
import { registerSystemFont } from './fonts';
import { captureStorageEntries } from './storage';

export interface Options {
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
}

const apiUrl = process.env.API_URL;

function createApi(page: Page) {
  const matchPath = (pathname: string) => (url: URL) =>
    url.origin === apiUrl && url.pathname === pathname;
  return {
    url: apiUrl,
    /** Returns the JSON body at `path`, for example to look up the id of a demo deal. */
    async getJson(path: string) {
      const response = await page.request.get(apiUrl + path, {
        failOnStatusCode: true,
      });
      return response.json();
    },
    /** Leaves the app's requests to `pathname` unanswered. */
    stallRequests: (pathname: string) =>
      page.route(matchPath(pathname), () => {}),
    /** Answers the app's requests to `pathname` with `json`. */
    stubResponse: (pathname: string, json: unknown, status = 200) =>
      page.route(matchPath(pathname), route => route.fulfill({ json, status })),
    /** Answers the app's requests to `pathname` with a server error. */
    failRequests: (pathname: string) =>
      page.route(matchPath(pathname), route => route.fulfill({ status: 500 })),
  };
}

export type Api = ReturnType<typeof createApi>;

/** Fails a test whose page logs an error or requests a host other than loopback. */
export const test = base.extend<Options & { api: Api }>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  // Starts past the introduction.
  storageState: async ({ baseURL }, provide) => {
    const localStorage = await captureStorageEntries(storage =>
      createIntroductionStore(storage).getState().completeIntroduction(),
    );
    const origin = new URL(baseURL!).origin;
    await provide({ cookies: [], origins: [{ origin, localStorage }] });
  },
  api: ({ page }, provide) => provide(createApi(page)),
  page: async ({ context, page, safeAreaInsets }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack)));
    page.on('console', message => {
      // Chromium logs each failed request, and the error states fail requests on purpose.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await context.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        errors.push(`Blocked a request to ${route.request().url()}`);
        return route.abort();
      },
    );
    // A development build connects to Metro, which does not run during the tests.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.addInitScript(registerSystemFont);
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await provide(page);

    expect(errors).toEqual([]);
  },
});

export { expect };
