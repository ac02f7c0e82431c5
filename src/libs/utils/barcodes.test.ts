import { canNameProduct, createFrameFilter, isValidBarcode } from './barcodes';

const FIRST = { value: '012345678905', format: 'upc-a' };
const SECOND = { value: '036000291452', format: 'upc-a' };
const MANUAL_LINK = { value: 'https://brand.example/manual', format: 'qr' };

/** Returns the accepted values of `frames`, which arrive `intervalMs` apart. */
function filterFrames(frames, intervalMs = 80) {
  const filterFrame = createFrameFilter();
  return frames.flatMap(
    (codes, index) =>
      filterFrame({ codes, time: index * intervalMs, isPaused: false })
        ?.value ?? [],
  );
}

test.each([
  '012345678905',
  '0012345678905',
  '00012345678905',
  ' 0 12345-67890 5 ',
  '96385074',
  '04252614',
  '01234531',
  '01234543',
  '01234572',
])('%p is a valid barcode', text => {
  expect(isValidBarcode(text)).toBe(true);
});

test.each(['', '012345678906', '04252615', '00000000', '123', '01234567890X'])(
  '%p is not a valid barcode',
  text => {
    expect(isValidBarcode(text)).toBe(false);
  },
);

test('changing any one digit of a UPC-A makes it invalid', () => {
  const variants = [...FIRST.value].flatMap((_, index) =>
    [...'0123456789'].map(
      digit =>
        FIRST.value.slice(0, index) + digit + FIRST.value.slice(index + 1),
    ),
  );

  expect(new Set(variants.filter(isValidBarcode))).toEqual(
    new Set([FIRST.value]),
  );
});

test('a Wi-Fi QR code cannot name a product', () => {
  expect(canNameProduct('WIFI:S:home.net/5;T:WPA;P:secret;;')).toBe(false);
});

test('only a value read twice in a row is accepted', () => {
  expect(filterFrames([[SECOND], [FIRST], [FIRST]])).toEqual([FIRST.value]);
});

test('alternating values are not accepted', () => {
  expect(filterFrames([[FIRST], [SECOND], [FIRST], [SECOND]])).toEqual([]);
});

test('a code that stays in view for a minute is accepted once', () => {
  expect(filterFrames(Array(750).fill([FIRST]))).toEqual([FIRST.value]);
});

test('a code is accepted again after it was out of view', () => {
  expect(filterFrames([[FIRST], [FIRST], [FIRST]], 3000)).toHaveLength(2);
});

test('a barcode takes precedence over a QR code in the same frame', () => {
  expect(filterFrames(Array(5).fill([MANUAL_LINK, FIRST]))).toEqual([
    FIRST.value,
  ]);
});
