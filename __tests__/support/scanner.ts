import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDevice, launchApp } from './app';
import { startProxy } from './proxy';

export const KNOWN_UPC = '012345678905';

/** Returns a device, and the list to which the path of each of its requests is appended. */
export async function createRecordedDevice() {
  const requests: string[] = [];
  const apiUrl = await startProxy(url => {
    requests.push(url);
  });
  return { device: createDevice({ apiUrl }), requests };
}

export async function openScanner(device = createDevice()) {
  launchApp({ device, path: '/app/scan' });
  await screen.findByText('Point at a barcode or QR code');
  return device;
}

/** Shows `value` to the camera for the two frames that confirm it. */
export async function scanCode(device, value: string, format = 'upc-a') {
  await waitFor(() => expect(device.scanner.isRunning).toBe(true));
  await act(async () => {
    device.scanner.emitFrame(value, format);
    device.scanner.emitFrame(value, format);
  });
}

export async function submitCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Barcode number'), text);
  fireEvent.press(screen.getByLabelText('Look up'));
}
