import type { CameraOutput } from 'react-native-vision-camera';
import {
  type BarcodeFormat,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeFormat, ScannedCode } from '../types/adapters';

const FORMATS: Partial<Record<BarcodeFormat, CodeFormat>> = {
  'upc-a': 'upc-a',
  'upc-e': 'upc-e',
  'ean-8': 'ean-8',
  'ean-13': 'ean-13',
  'qr-code': 'qr',
};
const TARGET_FORMATS = Object.keys(FORMATS) as TargetBarcodeFormat[];

/** This library is linked on Android only; importing it on iOS throws. */
export function useCodeOutput(handlers: {
  onCodes(codes: ScannedCode[]): void;
  onError(error: Error): void;
}): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: TARGET_FORMATS,
    onError: handlers.onError,
    onBarcodeScanned: barcodes =>
      handlers.onCodes(
        barcodes.flatMap(barcode => {
          const format = FORMATS[barcode.format];
          const value = barcode.rawValue;
          return format && value ? [{ value, format }] : [];
        }),
      ),
  });
}
