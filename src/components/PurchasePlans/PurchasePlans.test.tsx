import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createList, setOnline } from '../../../__tests__/support/lists';

const CABLE = {
  title: 'USB cable',
  offers: [
    { store: 'Office Hub', price_cents: 500, url: 'https://hub.example/cable' },
    { store: 'Voltmart', price_cents: 800 },
  ],
};
const MOUSE = {
  title: 'Mouse',
  offers: [{ store: 'Voltmart', price_cents: 2000 }],
};
const LAMP = {
  title: 'Lamp',
  offers: [{ store: 'ByteBarn', price_cents: 4000 }],
};

async function openList(items) {
  const { device, path } = await createList({ items });
  launchApp({ device, path });
  await screen.findByText(/ from Voltmart$/);
  return device;
}

test('a guest sees what the split saves over one store', async () => {
  await openList([{ ...CABLE, qty: 2 }, MOUSE]);

  expect(screen.getByText('Saves $6.00')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Everything from Voltmart, $36.00'),
  ).toBeOnTheScreen();
});

test('the plans follow an edit made offline', async () => {
  const device = await openList([CABLE, MOUSE]);
  setOnline(device, false);

  fireEvent.press(screen.getByLabelText('Increase quantity of USB cable'));

  expect(await screen.findByText('Saves $6.00')).toBeOnTheScreen();
});

test('the single store names what it lacks', async () => {
  await openList([CABLE, MOUSE, LAMP]);

  await pressButton('2 of 3 from Voltmart, $28.00');

  expect(await screen.findByText('Not in stock at Voltmart')).toBeOnTheScreen();
  expect(screen.getAllByText('Lamp')).toHaveLength(2);
});

test('the stores beyond the card’s rows share its last row', async () => {
  const desk = {
    title: 'Desk',
    offers: [{ store: 'Deskly', price_cents: 9000 }],
  };

  await openList([CABLE, MOUSE, LAMP, desk]);

  expect(
    screen.getByRole('button', { name: /^2 more stores, \$/ }),
  ).toBeOnTheScreen();
});

test('a line opens its store', async () => {
  await openList([CABLE, MOUSE]);

  await pressButton('Office Hub, 1 item, $5.00');

  expect(await screen.findByText(/hub\.example/)).toBeOnTheScreen();
});
