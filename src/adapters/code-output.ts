import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeFormat, ScannedCode } from '../types/adapters';

// AVFoundation has no UPC-A type: it reports those codes as EAN-13.
const FORMATS: (ScannedObjectType & CodeFormat)[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'qr',
];

/** Reads codes on iOS. Android uses code-output.android.ts. */
export function useCodeOutput(handlers: {
  onCodes(codes: ScannedCode[]): void;
  onError(error: Error): void;
}): CameraOutput {
  return useObjectOutput({
    types: FORMATS,
    onObjectsScanned: objects =>
      handlers.onCodes(
        objects.filter(isScannedCode).flatMap(({ type, value }) => {
          const format = FORMATS.find(candidate => candidate === type);
          return format && value ? [{ value, format }] : [];
        }),
      ),
  });
}
