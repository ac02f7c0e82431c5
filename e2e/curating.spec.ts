import type { Page } from '@playwright/test';
import { DEMO_CURATOR_EMAIL, startSignedIn } from './support/accounts';
import {
  clickButton,
  createImage,
  fillField,
  openCuratorMode,
  selectFile,
} from './support/curator';
import { expect, test } from './support/fixtures';

// These need a time zone or a multipart request, which Jest lacks. They write only drafts.

async function saveDraft(page: Page) {
  const response = page.waitForResponse(candidate =>
    ['POST', 'PATCH'].includes(candidate.request().method()),
  );
  await clickButton(page, 'Save draft');
  await page.getByText('Draft saved').waitFor();
  return (await response).json();
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a picked last day ends at the next local midnight', async ({
    page,
    api,
  }) => {
    await openCuratorMode(page, api, '/deal-form');
    await clickButton(page, /^Last day/);

    await page.getByTestId('calendar').fill('2077-03-05');

    expect((await saveDraft(page)).expires_at).toBe('2077-03-06T05:00:00Z');
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('editing only the note three times keeps the expiry', async ({
    page,
    api,
  }) => {
    const expiry = '2077-03-06T05:00:00Z';
    const { headers } = await startSignedIn(page, api, DEMO_CURATOR_EMAIL);
    const response = await page.request.post(`${api.url}/deals`, {
      headers,
      data: { title: 'Expiring kettle', expires_at: expiry },
    });
    let draft = await response.json();
    await page.goto('/app/curator');

    for (const note of ['First', 'Second', 'Third']) {
      await clickButton(page, /^Expiring kettle/);
      await fillField(page, 'Note for shoppers', note);
      draft = await saveDraft(page);
    }

    expect(draft).toMatchObject({ note: 'Third', expires_at: expiry });
  });
});

test('an uploaded photo is saved with the deal and shown at card size', async ({
  page,
  api,
}) => {
  await openCuratorMode(page, api, '/deal-form');
  await page.getByText('Add a photo').waitFor();
  await selectFile(page, 'photo.png', await createImage());
  const imageResponse = page.waitForResponse(/\/card\.webp$/);

  await clickButton(page, 'Add a photo');

  expect((await imageResponse).status()).toBe(200);
  expect((await saveDraft(page)).image_url).toMatch(/\/detail\.webp$/);
});

test('an uploaded feed opens its import report', async ({ page, api }) => {
  await openCuratorMode(page, api, '/source-form');
  await fillField(page, 'Name', 'Uploaded deals');
  await clickButton(page, 'Save');
  await page.getByText('Uploaded files only').waitFor();
  await selectFile(page, 'feed.xml', Buffer.from('<rss><channel/></rss>'));

  await clickButton(page, 'Upload a file');

  await expect(
    page.getByRole('heading', { name: 'Import report' }),
  ).toBeVisible();
});
