import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from '../../support/accessibility';
import { DEMO_PASSWORD, pressButton } from '../../support/accounts';
import { expect, test as base } from '../../support/fixtures';

export const HARNESS_URL = process.env.HARNESS_URL;

/** Fails a test on any console error of any tab, failed requests and policy violations included. */
export const test = base.extend<{ expectedError: RegExp | null }>({
  expectedError: [null, { option: true }],
  context: async ({ context, expectedError }, provide) => {
    const errors: string[] = [];
    context.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    // The production server has no demo images. The harness stands in for the stores' image hosts.
    await context.route('/demo-images/**', route =>
      route.continue({
        url: HARNESS_URL + new URL(route.request().url()).pathname,
      }),
    );

    await provide(context);

    expect(errors.filter(error => !expectedError?.test(error))).toEqual([]);
  },
});

export { expect };

export async function expectAccessible(page: Page) {
  // A fading overlay has too little contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  expect.soft(await findAccessibilityViolations(page)).toEqual([]);
}

/** Screens under the focused one stay mounted, so a locator must skip hidden text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function generateEmail() {
  return `dana.${randomUUID().slice(0, 8)}@mail.example`;
}

/** Fills the open sign-in or sign-up form and submits it. */
export async function submitCredentials(
  page: Page,
  email: string,
  submitLabel: 'Sign in' | 'Create account',
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await pressButton(page, submitLabel);
  await expect(page).not.toHaveURL(/\/sign-(in|up)/);
}

export async function signUp(page: Page) {
  const email = generateEmail();
  await page.goto('/app/sign-up');
  await submitCredentials(page, email, 'Create account');
  return email;
}
