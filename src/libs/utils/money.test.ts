import {
  formatCompactPrice,
  formatPrice,
  formatPriceInput,
  parsePrice,
} from './money';

describe('parsePrice', () => {
  test.each([
    ['$1,349.99', 134999],
    ['.75', 75],
    ['19.99', 1999],
    ['19.9', 1990],
    ['19.', 1900],
    [' $ 900\u00a0', 90000],
    ['0', 0],
  ])('reads %p as %i cents', (text, cents) => {
    expect(parsePrice(text)).toEqual({ status: 'valid', cents });
  });

  test.each([
    '74 95',
    '12,34',
    '1.349,99',
    '299.999',
    '-5.00',
    '8.85E+11',
    '10 - 20',
    '€5',
    '$',
    '.',
  ])('rejects %p', text => {
    expect(parsePrice(text)).toEqual({ status: 'invalid' });
  });

  test('reports blank text as empty', () => {
    expect(parsePrice('  ')).toEqual({ status: 'empty' });
  });

  test('reports ten million dollars as too large', () => {
    expect(parsePrice('10,000,000')).toEqual({ status: 'tooLarge' });
  });

  test.each([formatPrice, formatCompactPrice, formatPriceInput])(
    'is the inverse of %p',
    format => {
      // The multiplier is prime, so the amounts cover all cent values and digit counts.
      const amounts = Array.from(
        { length: 1000 },
        (_, index) => (index ** 3 * 7919) % 10 ** (1 + (index % 9)),
      );

      expect(amounts.map(cents => parsePrice(format(cents)))).toEqual(
        amounts.map(cents => ({ status: 'valid', cents })),
      );
    },
  );
});

test('formatPrice groups thousands and keeps zero cents', () => {
  expect(formatPrice(1299900)).toBe('$12,999.00');
});

test('formatCompactPrice omits zero cents', () => {
  expect(formatCompactPrice(90000)).toBe('$900');
});
