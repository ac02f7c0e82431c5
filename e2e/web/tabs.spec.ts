import type { Page } from '@playwright/test';
import { DEMO_PASSWORD, pressButton } from '../support/accounts';
import {
  expect,
  getField,
  getVisibleText,
  signUp,
  test,
} from './support/fixtures';

async function createList(page: Page, name: string) {
  await pressButton(page, 'Create a list');
  await getField(page, 'List name').fill(name);
  await getField(page, 'List name').press('Enter');
  await expect(getVisibleText(page, name)).toBeVisible();
}

test.describe('offline', () => {
  test.use({ expectedError: /ERR_INTERNET_DISCONNECTED|ERR_NETWORK_CHANGED/ });

  test('the queued edits of two tabs both reach the server after the tabs close', async ({
    page,
    context,
  }) => {
    const email = await signUp(page);
    const otherPage = await context.newPage();
    for (const tab of [page, otherPage]) {
      await tab.goto('/app/saved');
      await getVisibleText(tab, 'No lists yet').waitFor();
    }
    await context.setOffline(true);

    await createList(page, 'First tab');
    await createList(otherPage, 'Second tab');
    await Promise.all([page.close(), otherPage.close()]);
    await context.setOffline(false);
    await (await context.newPage()).goto('/app/saved');

    const login = await context.request.post('/auth/login', {
      data: { email, password: DEMO_PASSWORD },
    });
    const headers = { Authorization: `Bearer ${(await login.json()).token}` };
    await expect
      .poll(async () => {
        const { items } = await (
          await context.request.get('/lists', { headers })
        ).json();
        return items.map(({ name }: { name: string }) => name).sort();
      })
      .toEqual(['First tab', 'Second tab']);
  });
});

test.describe('signing out', () => {
  // The other tab's poll can race with the revocation.
  test.use({ expectedError: /status of 401/ });

  test('signs the other tab out too', async ({ page, context }) => {
    const email = await signUp(page);
    const otherPage = await context.newPage();
    for (const tab of [page, otherPage]) {
      await tab.goto('/app/account');
      await getVisibleText(tab, email).waitFor();
    }

    await pressButton(page, 'Sign out');

    await expect(
      otherPage.getByRole('button', { name: 'Sign in', exact: true }),
    ).toBeVisible();
    await expect(otherPage.getByText('You’ve been signed out')).toBeHidden();
  });
});
