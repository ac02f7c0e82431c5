import { DEMO_CURATOR_EMAIL, pressButton } from '../support/accounts';
import { getDemoDeal, getDemoProduct } from '../support/catalog';
import {
  expect,
  expectAccessible,
  getField,
  getVisibleText,
  submitCredentials,
  test,
} from './support/fixtures';

test('a search survives a reload and the back button', async ({ page }) => {
  await page.goto('/app/search?q=norvik');
  await getVisibleText(page, 'NA14-512S').click();
  await page.waitForURL(/\/app\/products\//);
  await page.reload();
  await expect(page).toHaveTitle(/^Norvik Air/);

  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('norvik');
});

test('the side navigation returns from a detail to the same search', async ({
  page,
}) => {
  await page.goto('/app/search?q=norvik');
  await getVisibleText(page, 'NA14-512S').click();

  await page
    .getByRole('navigation')
    .getByRole('button', { name: 'Search' })
    .click();

  await expect(page).toHaveURL('/app/search?q=norvik');
});

test('the feed keeps its scroll position behind a deal and another tab', async ({
  page,
}) => {
  await page.goto('/app/');
  const card = page.getByRole('button', { name: /^Northmoor Men's Summit/ });
  await card.evaluate(element => element.scrollIntoView());
  const position = await card.boundingBox();

  await card.click();
  await page.waitForURL(/\/app\/deals\//);
  await page.goBack();
  await pressButton(page, 'Coupons');
  await pressButton(page, 'Deals');

  await expect.poll(() => card.boundingBox()).toEqual(position);
});

test('a typed email address stays out of the URL', async ({ page }) => {
  await page.goto('/app/sign-in');
  await getField(page, 'Email').fill('dana@mail.example');

  await pressButton(page, 'Create an account');

  await expect(page).toHaveURL('/app/sign-up');
  await expect(getField(page, 'Email')).toHaveValue('dana@mail.example');
});

test('closing the tab asks about an unsaved deal', async ({ page }) => {
  await page.goto('/app/sign-in');
  await submitCredentials(page, DEMO_CURATOR_EMAIL, 'Sign in');
  await page.goto('/app/curator/deal-form');
  // Browsers ask only after a user gesture, which `fill` is not.
  await getField(page, 'Title').click();
  await page.keyboard.type('Standing desk');

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  await expect(getField(page, 'Title')).toHaveValue('Standing desk');
});

test.describe('an unknown deal', () => {
  test.use({ expectedError: /status of 404/ });

  test('shows the app’s own message', async ({ page }) => {
    await page.goto('/app/deals/00000000-0000-4000-8000-000000000000');

    await expect(getVisibleText(page, 'Deal not found')).toBeVisible();
  });
});

test.describe('on a phone, a shared link', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('offers to open the app until the visitor moves on', async ({
    page,
    api,
  }) => {
    const { id } = await getDemoDeal(api);
    await page.goto(`/app/deals/${id}`);
    const link = page.getByRole('link', { name: 'Open in app' });
    await expect(link).toHaveAttribute('href', `lowtag://deals/${id}`);

    await pressButton(page, 'Back');

    await expect(link).toBeHidden();
  });
});

test.describe('with the keyboard', () => {
  test('Tab goes through the navigation to the screen on top, with a visible outline', async ({
    page,
    api,
  }) => {
    await page.goto(`/app/products/${(await getDemoProduct(api)).id}`);
    await page.getByTestId('offer').first().waitFor();

    for (const name of [
      'Deals',
      'Search',
      'Local',
      'Coupons',
      'Saved',
      'Back',
      'Share',
    ]) {
      await page.keyboard.press('Tab');
      await expect(page.locator(':focus')).toHaveAccessibleName(name);
      await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
    }
  });

  test('a dialog keeps the focus, and Escape returns it to its button', async ({
    page,
  }) => {
    await page.goto('/app/account');
    const button = page.getByRole('button', { name: /^Preferred categories/ });
    await button.press('Enter');

    for (let count = 0; count < 15; count++) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button).toBeFocused();
  });

  test('Space selects a radio button', async ({ page }) => {
    await page.goto('/app/account');

    await page.getByRole('radio', { name: 'Dark' }).press('Space');

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('Enter follows the sign-up form’s link to the privacy policy', async ({
    page,
  }) => {
    await page.goto('/app/sign-up');

    await page.getByRole('link', { name: 'Privacy policy' }).press('Enter');

    await expect(page).toHaveURL('/app/privacy');
    await expectAccessible(page);
  });
});
