import { startSignedIn } from '../support/accounts';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('privacy', {
  policy: async ({ page }) => {
    await page.goto('/app/privacy');
    await page.getByText('No ads, no trackers').waitFor();
  },
  contact: async ({ page }) => {
    await page.goto('/app/privacy');
    await page
      .getByRole('button', { name: 'Delete account' })
      .scrollIntoViewIfNeeded();
  },
  'deletion-guest': async ({ page }) => {
    await page.goto('/app/delete-account');
    await page.getByText('Sign in to the account').waitFor();
  },
  'deletion-signed-in': async ({ page, api }) => {
    await startSignedIn(page, api);
    await page.goto('/app/delete-account');
    await page.getByText('You’re signed in as').waitFor();
  },
});
