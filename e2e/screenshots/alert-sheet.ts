import { randomUUID } from 'node:crypto';
import { pressButton, startSignedIn } from '../support/accounts';
import { createAlerts, editResponses, type Fixtures } from '../support/alerts';
import { getDemoProduct, goOffline } from '../support/catalog';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function openSheet({ page, api }: Fixtures) {
  await startSignedIn(page, api);
  await page.goto(`/app/products/${(await getDemoProduct(api)).id}`);
  await pressButton(page, 'Alert me');
  await waitForText(page, '10% off');
}

async function typeTarget({ page }: Fixtures, text: string) {
  await page.getByLabel('Alert me at or below').fill(text);
}

defineScreenshots('alert-sheet', {
  target: openSheet,
  suggestion: async fixtures => {
    await openSheet(fixtures);
    await pressButton(fixtures.page, 'Lowest ever');
    await waitForText(fixtures.page, 'Last on');
  },
  'at-target': async fixtures => {
    await openSheet(fixtures);
    await typeTarget(fixtures, '12,999.99');
    await waitForText(fixtures.page, 'already at your target');
  },
  'any-drop-email': async fixtures => {
    await openSheet(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Any drop' }).click();
    await fixtures.page.getByRole('radio', { name: 'Push and email' }).click();
  },
  'invalid-offline': async fixtures => {
    await openSheet(fixtures);
    await goOffline(fixtures.page);
    await typeTarget(fixtures, '74 95');
    await pressButton(fixtures.page, 'Save alert');
    await waitForText(fixtures.page, 'Enter a price like');
  },
  'email-code': async fixtures => {
    await openSheet(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Push and email' }).click();
    await pressButton(fixtures.page, 'Allow email and save');
    await waitForText(fixtures.page, 'Confirm your email');
  },
  limit: async fixtures => {
    const { page, api } = fixtures;
    await createAlerts(fixtures, [{}]);
    // The demo catalog has fewer products than the limit.
    await editResponses(page, '/sync', ({ changes }) => {
      if (changes?.alerts.length) {
        changes.alerts = Array.from({ length: 100 }, () => ({
          ...changes.alerts[0],
          product_id: randomUUID(),
        }));
      }
    });
    await page.goto(`/app/products/${(await getDemoProduct(api)).id}`);
    await pressButton(page, 'Alert me');
    await waitForText(page, 'You have 100 active alerts');
    await waitForText(page, '10% off');
  },
  'excluded-retailer': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const offers = product.offers.filter(
      ({ store }) => !store.alerts_supported,
    );
    await api.stubResponse(`/products/${product.id}`, { ...product, offers });
    await page.goto(`/app/products/${product.id}`);
    await waitForText(page, 'aren’t available for');
  },
});
