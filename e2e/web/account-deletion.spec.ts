import { DEMO_PASSWORD, pressButton } from '../support/accounts';
import {
  expect,
  expectAccessible,
  generateEmail,
  getVisibleText,
  submitCredentials,
  test,
} from './support/fixtures';

// A poll can race with the deletion.
test.use({ expectedError: /status of 401/ });

test('someone without the app deletes their account', async ({ page }) => {
  const data = { email: generateEmail(), password: DEMO_PASSWORD };
  await page.request.post('/auth/signup', { data, failOnStatusCode: true });
  await page.goto('/app/delete-account');
  await pressButton(page, 'Sign in');
  await submitCredentials(page, data.email, 'Sign in');
  await expectAccessible(page);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  expect((await page.request.post('/auth/login', { data })).ok()).toBe(false);
});
