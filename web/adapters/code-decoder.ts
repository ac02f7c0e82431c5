import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HTMLCanvasElementLuminanceSource,
  HybridBinarizer,
  MultiFormatReader,
  NotFoundException,
} from '@zxing/library';

import type { CodeFormat, ScannedCode } from '../../src/types/adapters';

/** The library's UPC-E reader never returns its digits, so that format is absent. */
const FORMATS = new Map<BarcodeFormat, CodeFormat>([
  [BarcodeFormat.UPC_A, 'upc-a'],
  [BarcodeFormat.EAN_13, 'ean-13'],
  [BarcodeFormat.EAN_8, 'ean-8'],
  [BarcodeFormat.QR_CODE, 'qr'],
]);

/** Returns a function that reads the code in the current frame of `video`, if there is one. */
export function createFrameDecoder(
  video: HTMLVideoElement,
): () => ScannedCode | null {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const reader = new MultiFormatReader();
  reader.setHints(
    new Map([[DecodeHintType.POSSIBLE_FORMATS, [...FORMATS.keys()]]]),
  );

  return function decodeFrame() {
    if (video.readyState < video.HAVE_CURRENT_DATA) {
      return null;
    }
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    context?.drawImage(video, 0, 0);
    const luminance = new HTMLCanvasElementLuminanceSource(canvas);
    try {
      const result = reader.decodeWithState(
        new BinaryBitmap(new HybridBinarizer(luminance)),
      );
      const format = FORMATS.get(result.getBarcodeFormat());
      return format ? { value: result.getText(), format } : null;
    } catch (error) {
      if (error instanceof NotFoundException) {
        return null;
      }
      throw error;
    }
  };
}
