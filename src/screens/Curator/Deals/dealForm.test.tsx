import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../__tests__/support/accounts';
import {
  createDeal,
  createProduct,
} from '../../../../__tests__/support/catalog';
import {
  getJson,
  launchAsCurator,
  selectOption,
} from '../../../../__tests__/support/curator';
import { KNOWN_UPC, scanCode } from '../../../../__tests__/support/scanner';
import { server } from '../../../../__tests__/support/server';

describe('the deal form', () => {
  test('publishes a deal with a scanned product', async () => {
    const product = await createProduct({ upc: KNOWN_UPC });
    const { device } = await launchAsCurator('/app/curator/deal-form');
    await pressButton(/^Product,/);
    fireEvent.press((await screen.findAllByLabelText(/^Scan/)).at(-1));
    await scanCode(device, KNOWN_UPC);
    await screen.findByDisplayValue('Slate 11 Tablet');
    await pressButton(/^Store,/);
    await selectOption('Voltmart');
    await fillField('Deal price', '$1,349.99');

    await pressButton('Publish');

    await screen.findByText('No drafts waiting');
    expect((await getJson('/deals')).items).toMatchObject([
      { product_id: product.id, deal_price_cents: 134999 },
    ]);
  });

  test('names every field that publishing needs', async () => {
    await launchAsCurator('/app/curator/deal-form');

    await pressButton('Publish');

    expect(
      await screen.findAllByText(/^(Fill this in|Choose one)$/),
    ).toHaveLength(3);
  });

  test('previews the percent off and the Hot badge', async () => {
    await launchAsCurator('/app/curator/deal-form');

    await fillField('Deal price', '119');
    await fillField('List price', '200');

    expect(await screen.findByText('41% off')).toBeOnTheScreen();
    expect(screen.getByText('Hot')).toBeOnTheScreen();
  });

  test('saves a pasted line break in the title as a space', async () => {
    const { headers } = await launchAsCurator('/app/curator/deal-form');
    await fillField('Title', 'Steel\nkettle');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(
      (await getJson('/curator/deals?state=draft', headers)).items,
    ).toMatchObject([{ title: 'Steel kettle' }]);
  });

  test('keeps the input when leaving is cancelled', async () => {
    await launchAsCurator('/app/curator/deal-form');
    await fillField('Title', 'Kettle');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
  });

  test('closes when discarding is confirmed', async () => {
    await launchAsCurator('/app/curator/deal-form');
    await fillField('Title', 'Kettle');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByText('No drafts waiting')).toBeOnTheScreen();
  });

  describe('after another curator saved first', () => {
    async function saveAfterOtherEdit(otherFields: object) {
      const { id } = await createDeal();
      const { headers } = await launchAsCurator(`/app/curator/deal-form/${id}`);
      await fillField('Deal price', '99');
      await server.patch(
        `/deals/${id}`,
        { version: 2, ...otherFields },
        { headers },
      );
      await pressButton('Save');
      await screen.findByText('Changed while you edited');
      return id;
    }

    async function saveAgain(dealId: string) {
      await pressButton('Back to the form');
      await pressButton('Save');
      await screen.findByText('Deal saved');
      return getJson(`/deals/${dealId}`);
    }

    test('saves both edits of different fields', async () => {
      const dealId = await saveAfterOtherEdit({ note: 'Their note' });

      expect(await saveAgain(dealId)).toMatchObject({
        note: 'Their note',
        deal_price_cents: 9900,
      });
    });

    test('saves the chosen value of a field that both edited', async () => {
      const dealId = await saveAfterOtherEdit({ deal_price_cents: 8900 });

      await selectOption('$89, Theirs');

      expect(await saveAgain(dealId)).toMatchObject({ deal_price_cents: 8900 });
    });
  });
});
