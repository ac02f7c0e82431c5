import type { Page } from '@playwright/test';
import {
  openFromAccount,
  pressButton,
  startSignedIn,
} from '../support/accounts';
import { fillField } from '../support/curator';
import { defineScreenshots } from '../support/screenshots';

async function openReset(page: Page) {
  await openFromAccount(page, 'Sign in');
  await fillField(page, 'Email', 'dana@mail.example');
  await pressButton(page, 'Forgot password?');
  await page.getByText('Reset your password').waitFor();
}

defineScreenshots('authentication', {
  login: async ({ page }) => {
    await openFromAccount(page, 'Sign in');
    await page.getByText('Welcome back').waitFor();
  },
  'login-refused': async ({ page }) => {
    await openFromAccount(page, 'Sign in');
    await fillField(page, 'Email', 'dana@mail.example');
    await fillField(page, 'Password', 'wrong password');
    await pressButton(page, 'Sign in');
    await page.getByText('don’t match').waitFor();
  },
  registration: async ({ page }) => {
    await openFromAccount(page, 'Create account');
    await page.getByText('Create your account').waitFor();
  },
  'registration-invalid': async ({ page }) => {
    await openFromAccount(page, 'Create account');
    await fillField(page, 'Email', 'dana@mail');
    await fillField(page, 'Password', 'short');
    await pressButton(page, 'Create account');
    await page.getByText('Use at least').waitFor();
  },
  reset: ({ page }) => openReset(page),
  'reset-code': async ({ page }) => {
    await openReset(page);
    await pressButton(page, 'Send code');
    await page.getByText('Check your email').waitFor();
  },
  'password-change': async ({ page, api }) => {
    await startSignedIn(page, api);
    await openFromAccount(page, 'Change password');
    await page.getByText('Your other devices').waitFor();
  },
  'session-ended': async ({ page, api }) => {
    const { headers } = await startSignedIn(page, api);
    await page.request.post(`${api.url}/auth/logout`, { headers });
    await page.goto('/app/account');
    await page.getByText('Sign in again').waitFor();
  },
});
