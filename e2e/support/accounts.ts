import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createFakeTokenStorage } from '../../dev/fakes/storage.fake';
import { createSessionStorage } from '../../src/services/session.service';
import type { Api } from './fixtures';
import { captureStorageEntries } from './storage';

/** The logins of server/dev/demo/accounts.py. Parallel tests share them, so only read with them. */
export const DEMO_PASSWORD = 'lowtag-demo';
export const DEMO_CURATOR_EMAIL = 'curator@lowtag.example';

/**
 * Makes every later page load start signed in: to the demo login `demoEmail`, or else to a new
 * account with the same password. The returned `headers` authenticate `page.request` calls.
 */
export async function startSignedIn(page: Page, api: Api, demoEmail?: string) {
  const email = demoEmail ?? `dana.${randomUUID().slice(0, 6)}@mail.example`;
  const response = await page.request.post(
    `${api.url}/auth/${demoEmail ? 'login' : 'signup'}`,
    { data: { email, password: DEMO_PASSWORD }, failOnStatusCode: true },
  );
  const session = await response.json();
  const entries = await captureStorageEntries(storage =>
    createSessionStorage({
      storage,
      tokenStorage: createFakeTokenStorage(storage),
    }).saveSession(session),
  );
  await page.addInitScript(
    items => items.forEach(item => localStorage.setItem(item.name, item.value)),
    entries,
  );
  return { ...session, headers: { Authorization: `Bearer ${session.token}` } };
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the Account screen and presses one of its buttons or rows. */
export async function openFromAccount(page: Page, name: string | RegExp) {
  await page.goto('/app/account');
  await pressButton(page, name);
}
