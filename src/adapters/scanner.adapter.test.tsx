import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

import { scanner } from './scanner.adapter';

// Each output hook returns its options, which the Camera mock exposes as a prop.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS === 'ios') {
    throw new Error('BarcodeScannerFactory is not linked on iOS.');
  }
  return { useBarcodeScannerOutput: options => options };
});

const setTorchMode = jest.fn();
const getCamera = () => screen.UNSAFE_getByType('Camera');

beforeEach(() => setTorchMode.mockReset().mockResolvedValue(undefined));

async function renderCamera(device, props = {}) {
  getDefaultCameraDevice.mockResolvedValue(device);
  const handlers = {
    onCodesScanned: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(
    <scanner.CameraView isActive isTorchOn={false} {...handlers} {...props} />,
    { createNodeMock: () => ({ controller: { setTorchMode } }) },
  );
  await act(async () => {});
  return handlers;
}

function emitFrame(nativeFormat, value) {
  const [output] = getCamera().props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned([{ type: nativeFormat, value }]);
  } else {
    output.onBarcodeScanned([{ format: nativeFormat, rawValue: value }]);
  }
}

test.each([
  ['ean-13', 'ean-13'],
  ['ean-8', 'ean-8'],
  ['upc-e', 'upc-e'],
  ...Platform.select({
    ios: [['qr', 'qr']],
    android: [
      ['qr-code', 'qr'],
      ['upc-a', 'upc-a'],
    ],
  }),
])("the library's format %s is reported as %s", async (native, format) => {
  const { onCodesScanned } = await renderCamera({ hasTorch: true });

  emitFrame(native, '01234565');

  expect(onCodesScanned).toHaveBeenCalledWith([{ value: '01234565', format }]);
});

test('a frame without a readable code is not reported', async () => {
  const { onCodesScanned } = await renderCamera({ hasTorch: true });

  emitFrame('ean-13', undefined);

  expect(onCodesScanned).not.toHaveBeenCalled();
});

test('a device without a back camera reports no-camera', async () => {
  const { onUnavailable } = await renderCamera(undefined);

  expect(onUnavailable).toHaveBeenCalledWith('no-camera');
  expect(screen.toJSON()).toBeNull();
});

test('a session error reports error', async () => {
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  fireEvent(getCamera(), 'error', new Error('Camera in use'));

  expect(onUnavailable).toHaveBeenCalledWith('error');
});

test('the torch turns on only once the camera has started', async () => {
  await renderCamera({ hasTorch: true }, { isTorchOn: true });
  expect(setTorchMode).not.toHaveBeenCalled();

  fireEvent(getCamera(), 'started');

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

test('a canceled torch call is not a camera error', async () => {
  setTorchMode.mockRejectedValue(new Error('There is a new enableTorch'));
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  await act(async () => fireEvent(getCamera(), 'started'));

  expect(setTorchMode).toHaveBeenCalled();
  expect(onUnavailable).not.toHaveBeenCalled();
});

// Only Android's output reports the failure of a frame.
if (Platform.OS === 'android') {
  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with isActive %s, a failed frame reports %i errors',
    async (isActive, errorCount) => {
      const { onUnavailable } = await renderCamera({}, { isActive });

      getCamera().props.outputs[0].onError(new Error('Image is closed'));

      expect(onUnavailable).toHaveBeenCalledTimes(errorCount);
    },
  );
}

test('a camera without a torch says so and gets no torch mode', async () => {
  const { onReady } = await renderCamera({ hasTorch: false });

  fireEvent(getCamera(), 'started');

  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(setTorchMode).not.toHaveBeenCalled();
});
