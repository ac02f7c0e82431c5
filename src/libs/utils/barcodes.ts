import type { ScannedCode } from '../../types/adapters';

const SEPARATORS = /[\s\-\u2010-\u2015\u2212]/g;
const GTIN_DIGITS = /^(?!0+$)\d{8,14}$/;
const UPC_E_DIGITS = /^[01]\d{7}$/;
const LINK = /^(https?:\/\/|lowtag:\/\/|[\w-]+\.[\w.-]+\/)/i;

/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 2000;

function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, i) => total + Number(digit) * (i % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** Returns the UPC-A form. The seventh digit says where UPC-E omitted zeros. */
function expandUpcE(digits: string): string {
  const pattern = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (pattern <= 2) {
    return `${digits.slice(0, 3)}${pattern}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (pattern <= 4) {
    const index = pattern + 1;
    return `${digits.slice(0, index)}00000${digits.slice(index, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${pattern}${checkDigit}`;
}

/** Whether `text` is a UPC, EAN or GTIN. Spaces and dashes are ignored. */
export function isValidBarcode(text: string): boolean {
  const digits = text.replace(SEPARATORS, '');
  return (
    GTIN_DIGITS.test(digits) &&
    (hasValidCheckDigit(digits) ||
      (UPC_E_DIGITS.test(digits) && hasValidCheckDigit(expandUpcE(digits))))
  );
}

/** Other QR content, such as a Wi-Fi password, must not leave the device. */
export function canNameProduct(text: string): boolean {
  return isValidBarcode(text) || LINK.test(text.trim());
}

export interface CameraFrame {
  codes: ScannedCode[];
  /** Epoch milliseconds. */
  time: number;
  /** A paused frame yields no code, but still shows that a code is in view. */
  isPaused: boolean;
}

/**
 * Returns a function that turns camera frames into scans. One frame can misread, so a value counts
 * once two consecutive frames hold it, and then not again while it stays in view.
 */
export function createFrameFilter(): (
  frame: CameraFrame,
) => ScannedCode | undefined {
  let previousValues: string[] = [];
  const lastSeenTimes = new Map<string, number>();

  return ({ codes, time, isPaused }) => {
    const values = codes.map(code => code.value);
    for (const [value, lastSeenTime] of lastSeenTimes) {
      if (time - lastSeenTime > RESCAN_DELAY_MS) {
        lastSeenTimes.delete(value);
      } else if (values.includes(value)) {
        lastSeenTimes.set(value, time);
      }
    }
    // A QR code beside a barcode usually leads to a manual or a warranty.
    const barcodes = codes.filter(code => code.format !== 'qr');
    const newCode = (barcodes.length > 0 ? barcodes : codes).find(
      ({ value }) =>
        previousValues.includes(value) && !lastSeenTimes.has(value),
    );
    previousValues = values;
    if (!newCode || isPaused) {
      return undefined;
    }
    lastSeenTimes.set(newCode.value, time);
    return newCode;
  };
}
