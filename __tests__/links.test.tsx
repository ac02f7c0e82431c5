import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createDevice, launchApp } from './support/app';
import { createDeal, createProduct } from './support/catalog';

const CREATE_ITEM = { deals: createDeal, products: createProduct };
const FEED_CONTROL = 'Scan a code';

const LINK_FORMS = [
  ['deals', 'public'],
  ['deals', 'custom'],
  ['products', 'public'],
  ['products', 'custom'],
];

async function createLink(device, collection, scheme) {
  const { id } = await CREATE_ITEM[collection]({ title: 'Linked item' });
  const prefix =
    scheme === 'custom'
      ? 'lowtag://'
      : `${device.configuration.publicUrl}/app/`;
  return `${prefix}${collection}/${id}`;
}

function launchFromLink(device, url) {
  device.incomingLinks.initialUrl = url;
  render(<App adapters={device} />);
}

async function expectItemAboveFeed() {
  await screen.findByLabelText('Share');
  expect(screen.getByText('Linked item')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText(FEED_CONTROL)).toBeOnTheScreen();
}

test.each(LINK_FORMS)(
  'a cold start from a %s link with the %s scheme opens it above the feed',
  async (collection, scheme) => {
    const device = createDevice();

    launchFromLink(device, await createLink(device, collection, scheme));

    await expectItemAboveFeed();
  },
);

test.each(LINK_FORMS)(
  'a %s link with the %s scheme opens above the feed of a running app',
  async (collection, scheme) => {
    const { device } = launchApp();
    await screen.findByLabelText(FEED_CONTROL);
    const url = await createLink(device, collection, scheme);

    act(() => device.incomingLinks.openLink(url));

    await expectItemAboveFeed();
  },
);

test('a notification pressed before the navigator is ready opens its link', async () => {
  const device = createDevice();
  const url = await createLink(device, 'products', 'public');
  device.notifications.pressNotification({ url });

  launchApp({ device });

  await expectItemAboveFeed();
});

test('a link cannot open the store browser', async () => {
  const device = createDevice();

  launchFromLink(device, 'lowtag://StoreBrowser?url=https://other.example');

  expect(await screen.findByLabelText(FEED_CONTROL)).toBeOnTheScreen();
  expect(device.storeBrowser.loadedUrls).toEqual([]);
});

test.each(['deals', 'products'])(
  'Share passes the title and the link under /app/%s',
  async collection => {
    const device = createDevice();
    const url = await createLink(device, collection, 'public');
    launchFromLink(device, url);

    fireEvent.press(await screen.findByLabelText('Share'));

    expect(device.sharing.sharedLinks).toEqual([{ title: 'Linked item', url }]);
  },
);

test('without a share sheet, Share reports the copied link', async () => {
  const device = createDevice();
  device.sharing.result = 'copied';
  launchFromLink(device, await createLink(device, 'deals', 'public'));

  fireEvent.press(await screen.findByLabelText('Share'));

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
});
