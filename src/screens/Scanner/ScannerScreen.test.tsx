import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createDeal, createProduct } from '../../../__tests__/support/catalog';
import {
  createRecordedDevice,
  KNOWN_UPC,
  openScanner,
  scanCode,
  submitCode,
} from '../../../__tests__/support/scanner';

const OTHER_UPC = '036000291452';

const listLookups = requests => requests.filter(url => /^\/scans/.test(url));
const pressControl = async label =>
  fireEvent.press(await screen.findByLabelText(label));

function launchWithCamera({ permission = 'granted', hasCamera = true }) {
  const device = createDevice();
  device.permissions.promptResults.camera = permission;
  device.scanner.hasCamera = hasCamera;
  return launchApp({ device, path: '/app/scan' }).device;
}

beforeEach(() => createProduct({ title: 'Norvik Slate', upc: KNOWN_UPC }));

describe('Compare mode', () => {
  test.each([
    ['0012345678905', 'ean-13'],
    ['https://brand.example/p/01/00012345678905/21/K7?17=280131', 'qr'],
  ])('%s opens the product stored as 012345678905', async (value, format) => {
    await scanCode(await openScanner(), value, format);

    expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
  });

  test('a value that one frame misread is not looked up', async () => {
    const { device, requests } = await createRecordedDevice();
    await openScanner(device);
    await waitFor(() => expect(device.scanner.isRunning).toBe(true));

    act(() => device.scanner.emitFrame(OTHER_UPC, 'upc-a'));
    await scanCode(device, KNOWN_UPC);

    expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
    expect(listLookups(requests)).toHaveLength(1);
  });

  test('a QR code with a deal link opens the deal', async () => {
    const deal = await createDeal({ coupon_code: 'QUIET20' });

    await scanCode(await openScanner(), `lowtag://deals/${deal.id}`, 'qr');

    expect(await screen.findByText('QUIET20')).toBeOnTheScreen();
  });

  test('a match plays the success haptic', async () => {
    const device = await openScanner();

    await scanCode(device, KNOWN_UPC);

    await screen.findByText('Norvik Slate');
    expect(device.haptics.playedFeedback).toContain('success');
  });

  test('an unknown code shows "Not found" with the code in a search field', async () => {
    await scanCode(await openScanner(), OTHER_UPC);

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(OTHER_UPC)).toBeOnTheScreen();
  });

  test('the "Not found" field runs a search', async () => {
    await scanCode(await openScanner(), OTHER_UPC);
    const field = await screen.findByDisplayValue(OTHER_UPC);

    fireEvent.changeText(field, 'norvik');
    await pressControl('Search');

    expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
  });

  test.each([
    ['012345678906', 'upc-a', 'Invalid code'],
    ['WIFI:S:home;P:secret;;', 'qr', 'Not found'],
  ])('%s (%s) shows "%s" without a request', async (value, format, message) => {
    const { device, requests } = await createRecordedDevice();

    await scanCode(await openScanner(device), value, format);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listLookups(requests)).toEqual([]);
  });

  test('a code scanned offline is kept for Retry', async () => {
    const device = await openScanner();
    act(() => device.connectivity.setOnline(false));
    await scanCode(device, KNOWN_UPC);
    await screen.findByText('Looking up a code needs a connection.');

    act(() => device.connectivity.setOnline(true));
    await pressControl('Retry');

    expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('it stops while a product covers the scanner', async () => {
    const device = await openScanner();

    await scanCode(device, KNOWN_UPC);

    await screen.findByText('Norvik Slate');
    expect(device.scanner.isRunning).toBe(false);
  });

  test('it stops while the app is in the background', async () => {
    const device = await openScanner();
    await waitFor(() => expect(device.scanner.isRunning).toBe(true));

    act(() => device.lifecycle.setActive(false));

    expect(device.scanner.isRunning).toBe(false);
  });

  test('the torch button turns the torch on', async () => {
    const device = await openScanner();

    await pressControl('Turn on the flashlight');

    expect(device.scanner.isTorchOn).toBe(true);
  });

  test('a denied permission offers the settings', async () => {
    const device = launchWithCamera({ permission: 'blocked' });

    await pressControl('Open Settings');

    expect(device.externalApps.settingsOpenCount).toBe(1);
  });

  test('it starts on return from the settings with the permission', async () => {
    const device = launchWithCamera({ permission: 'blocked' });
    await screen.findByText('Camera access is off');

    act(() => device.lifecycle.setActive(false));
    device.permissions.statuses.camera = 'granted';
    act(() => device.lifecycle.setActive(true));

    await waitFor(() => expect(device.scanner.isRunning).toBe(true));
  });

  test('Retry restarts a camera that failed', async () => {
    const device = await openScanner();
    await waitFor(() => expect(device.scanner.isRunning).toBe(true));
    fireEvent(screen.getByTestId('camera-preview'), 'unavailable', 'error');
    await screen.findByText('The camera didn’t start');

    await pressControl('Retry');

    await waitFor(() => expect(device.scanner.isRunning).toBe(true));
  });

  test('Retry after a failed permission request asks again', async () => {
    const device = createDevice();
    device.permissions.promptResults.camera = 'blocked';
    jest
      .spyOn(device.permissions, 'requestPermission')
      .mockRejectedValueOnce(new Error('No activity'));
    launchApp({ device, path: '/app/scan' });
    await screen.findByText('The camera didn’t start');

    await pressControl('Retry');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test.each([{ permission: 'blocked' }, { hasCamera: false }])(
    'with %j a typed code opens the product',
    async camera => {
      launchWithCamera(camera);

      await submitCode('0 12345 67890 5');

      expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
    },
  );
});

describe('"Add to list" mode', () => {
  async function startAdding(device = createDevice()) {
    await openScanner(device);
    await pressControl('Add to list');
    await pressControl('Create and scan');
    await screen.findByText('Adding to Shopping list');
    return device;
  }

  async function scanIntoList(device, upc, title) {
    await scanCode(device, upc);
    await screen.findByLabelText(`Undo adding ${title}`);
  }

  async function openList(device) {
    act(() => device.incomingLinks.openLink('lowtag://saved'));
    await pressControl(/^Shopping list, /);
    await screen.findByLabelText('Scan to add');
  }

  test('one code read 25 times in 2 seconds is one lookup and quantity 1', async () => {
    const { device, requests } = await createRecordedDevice();
    device.clock.frozenTime = Date.now();
    await startAdding(device);
    await scanIntoList(device, KNOWN_UPC, 'Norvik Slate');

    for (let frameCount = 2; frameCount < 25; frameCount++) {
      device.clock.frozenTime += 80;
      await act(async () => device.scanner.emitFrame(KNOWN_UPC, 'upc-a'));
    }

    await openList(device);
    expect(screen.getByText('1')).toBeOnTheScreen();
    expect(listLookups(requests)).toHaveLength(1);
  });

  test('Undo removes only its own item', async () => {
    await createProduct({ title: 'Pavo charger', upc: OTHER_UPC });
    const device = await startAdding();
    await scanIntoList(device, KNOWN_UPC, 'Norvik Slate');
    await scanIntoList(device, OTHER_UPC, 'Pavo charger');

    await pressControl('Undo adding Norvik Slate');

    await openList(device);
    expect(screen.getByLabelText('Check off Pavo charger')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Check off Norvik Slate')).toBeNull();
  });

  test('Undo of an item that was checked checks it again', async () => {
    const device = await startAdding();
    await scanIntoList(device, KNOWN_UPC, 'Norvik Slate');
    await openList(device);
    await pressControl('Check off Norvik Slate');
    await screen.findByRole('checkbox', { checked: true });
    await pressControl('Scan to add');
    await scanIntoList(device, KNOWN_UPC, 'Norvik Slate');

    await pressControl('Undo adding Norvik Slate');

    await pressControl('Close');
    expect(
      await screen.findByRole('checkbox', { checked: true }),
    ).toBeOnTheScreen();
  });

  test('the "Not found" field searches for an item of the list', async () => {
    const device = await startAdding();
    await scanCode(device, OTHER_UPC);
    fireEvent.changeText(await screen.findByDisplayValue(OTHER_UPC), 'norvik');

    await pressControl('Search');

    expect(await screen.findByText('Norvik Slate')).toBeOnTheScreen();
    expect(screen.getByText('Find item')).toBeOnTheScreen();
  });

  test('a product that was already on the list has no Undo', async () => {
    const device = await startAdding();
    await scanIntoList(device, KNOWN_UPC, 'Norvik Slate');
    await openList(device);

    await pressControl('Scan to add');
    await scanCode(device, KNOWN_UPC);

    await screen.findByText('Already on Shopping list');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
