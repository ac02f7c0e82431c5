import { pressButton } from '../support/accounts';
import { getDemoDeal } from '../support/catalog';
import {
  expect,
  expectAccessible,
  generateEmail,
  getField,
  getVisibleText,
  submitCredentials,
  test,
} from './support/fixtures';

test.use({
  storageState: { cookies: [], origins: [] },
  permissions: ['notifications'],
});

test('a first-time visitor goes from a shared link to a list and an alert', async ({
  page,
  api,
  isMobile,
}) => {
  const openTab = (name: string) =>
    page.getByRole(isMobile ? 'tab' : 'button', { name, exact: true }).click();

  await test.step('open a shared link', async () => {
    const deal = await getDemoDeal(api);
    await page.goto(`/app/deals/${deal.id}`);
    await expect(page.getByRole('heading', { name: deal.title })).toBeVisible();
    await expect(page.locator('[property="og:title"]')).toHaveAttribute(
      'content',
      deal.title,
    );
    await expectAccessible(page);
  });

  await test.step('search', async () => {
    await pressButton(page, 'Back');
    await openTab('Search');
    await page.getByRole('searchbox').fill('norvik air');
    await expect(getVisibleText(page, 'NA14-512S')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('compare', async () => {
    await getVisibleText(page, 'NA14-512S').click();
    await expect(page.getByTestId('offer').first()).toContainText('Lowest');
    await expectAccessible(page);
  });

  await test.step('sign up', async () => {
    await pressButton(page, 'Alert me');
    await pressButton(page, 'Create an account');
    await expectAccessible(page);
    await submitCredentials(page, generateEmail(), 'Create account');
  });

  await test.step('set an alert', async () => {
    await getField(page, 'Alert me at or below').fill('500');
    await expectAccessible(page);
    await pressButton(page, 'Save alert');
    await expect(page.getByRole('button', { name: 'Alert set' })).toBeVisible();
  });

  await test.step('add to a list', async () => {
    await pressButton(page, 'Add to list');
    await getField(page, 'List name').fill('Laptop upgrade');
    await expectAccessible(page);
    await pressButton(page, 'Create and add');
    await pressButton(page, 'View');
    await expect(
      page.getByRole('checkbox', { name: /Norvik Air/ }),
    ).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('find both after a reload', async () => {
    await page.goto('/app/saved');
    await expect(getVisibleText(page, 'Laptop upgrade')).toBeVisible();
    await page.getByRole('tab', { name: 'Alerts' }).click();
    await expect(getVisibleText(page, 'Target $500.00')).toBeVisible();
    await expectAccessible(page);
  });
});
