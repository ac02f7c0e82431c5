import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/accounts';
import { createAlerts, getTimeFromNow, type Fixtures } from '../support/alerts';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function checkOffItems(
  fixtures: Fixtures,
  itemCount: number,
  alerts: object[] = [],
) {
  const { page, api } = fixtures;
  const { headers, deals } = await createAlerts(fixtures, alerts);
  const list = {
    id: randomUUID(),
    name: 'Home office',
    updated_at: getTimeFromNow(0),
  };
  const items = deals.slice(0, 3).map(({ product_id }) => ({
    id: randomUUID(),
    list_id: list.id,
    product_id,
    qty: 1,
    checked: false,
    updated_at: list.updated_at,
  }));
  const options = { headers, failOnStatusCode: true };
  await page.request.put(`${api.url}/lists`, {
    ...options,
    data: { items: [list] },
  });
  await page.request.put(`${api.url}/lists/items`, {
    ...options,
    data: { items },
  });
  await page.goto(`/app/lists/${list.id}`);
  for (let index = 0; index < itemCount; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await waitForText(page, itemCount > 1 ? `Bought ${itemCount}` : 'Bought it');
}

defineScreenshots('watch', {
  offer: fixtures => checkOffItems(fixtures, 1),
  picker: async fixtures => {
    await checkOffItems(fixtures, 3);
    await pressButton(fixtures.page, 'Watch');
    await waitForText(fixtures.page, 'Tell us what you paid');
  },
  sheet: async fixtures => {
    await checkOffItems(fixtures, 1);
    await pressButton(fixtures.page, 'Watch');
    await waitForText(fixtures.page, ' now at ');
  },
  replace: async fixtures => {
    await checkOffItems(fixtures, 1, [{}, {}, {}]);
    await pressButton(fixtures.page, 'Watch');
    await pressButton(fixtures.page, 'Watch the price');
    await waitForText(fixtures.page, 'Replace your alert?');
  },
});
