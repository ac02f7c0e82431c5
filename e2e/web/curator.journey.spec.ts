import sharp from 'sharp';
import { DEMO_CURATOR_EMAIL, pressButton } from '../support/accounts';
import {
  expect,
  expectAccessible,
  getField,
  getVisibleText,
  submitCredentials,
  test,
} from './support/fixtures';

test('a curator publishes a deal with a photo and a last day', async ({
  page,
}, { project }) => {
  const title = `Standing desk from the ${project.name} test`;

  await test.step('open curator mode', async () => {
    await page.goto('/app/sign-in');
    await submitCredentials(page, DEMO_CURATOR_EMAIL, 'Sign in');
    await pressButton(page, 'Account');
    await pressButton(page, /^Curator mode/);
    await expect(
      page.getByRole('button', { name: 'New deal' }).first(),
    ).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('fill in the form', async () => {
    await page.getByRole('button', { name: 'New deal' }).first().click();
    await getField(page, 'Title').fill(title);
    await getField(page, 'Deal price').fill('119');
    await pressButton(page, 'Store, Choose');
    await page.getByRole('dialog').getByText('Voltmart').click();
    // The closing sheet returns the focus, which scrolls the form.
    await expect(
      page.getByRole('button', { name: 'Store, Voltmart' }),
    ).toBeFocused();
    await pressButton(page, /^Last day/);
    await page
      .getByLabel('Last day', { exact: true })
      .fill(`${new Date().getFullYear() + 1}-03-01`);
    await expectAccessible(page);
    await pressButton(page, 'Done');
    await expect(
      page.getByRole('button', { name: /^Last day, Mar 1/ }),
    ).toBeVisible();
  });

  await test.step('upload a photo', async () => {
    const buffer = await sharp('assets/logo.svg').png().toBuffer();
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Add a photo');
    await (
      await fileChooser
    ).setFiles({ name: 'desk.png', mimeType: 'image/png', buffer });
    await expect(
      page.getByRole('button', { name: 'Change photo' }),
    ).toBeVisible();
  });

  await test.step('publish', async () => {
    await pressButton(page, 'Publish');
    await expect(getVisibleText(page, 'Deal published')).toBeVisible();
  });

  await test.step('find it in the feed, with a link preview', async () => {
    await page.goto('/app/');
    await pressButton(page, new RegExp(`^${title}`));
    await page.waitForURL(/\/app\/deals\//);
    await page.reload();
    await expect(page.locator('[property="og:image"]')).toHaveAttribute(
      'content',
      /^http.+\.webp$/,
    );
  });
});
