import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { CodeFormat, ScannedCode } from '../../src/types/adapters';

/** ZXing returns the digits of UPC-A and UPC-E in their EAN-13 form. */
const FORMATS = {
  UPCA: 'ean-13',
  UPCE: 'ean-13',
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  QRCode: 'qr',
} satisfies Record<string, CodeFormat>;
const ZXING_FORMATS = Object.keys(FORMATS) as (keyof typeof FORMATS)[];

/** Downloads the decoder, and returns a function that reads the current frame of `video`. */
export async function createFrameDecoder(
  video: HTMLVideoElement,
): Promise<() => Promise<ScannedCode[]>> {
  await prepareZXingModule({
    // The default location is a third party's CDN.
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  });
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });

  return async function decodeFrame() {
    if (!context || video.readyState < video.HAVE_CURRENT_DATA) {
      return [];
    }
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    context.drawImage(video, 0, 0);
    const results = await readBarcodes(
      context.getImageData(0, 0, canvas.width, canvas.height),
      { formats: ZXING_FORMATS },
    );
    return results.flatMap(({ format, text }) => {
      const name = ZXING_FORMATS.find(candidate => candidate === format);
      return name ? [{ value: text, format: FORMATS[name] }] : [];
    });
  };
}
