const CENTS_PER_DOLLAR = 100;
export const MAX_PRICE_CENTS = 999_999_999;

// Commas are accepted only between groups of three digits, so "12,34" is
// rejected instead of being read as 1234.
const PRICE_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

const priceFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

/** 134999 is "$1,349.99". */
export function formatPrice(cents: number): string {
  return priceFormat.format(cents / CENTS_PER_DOLLAR);
}

/** Omits zero cents: 90000 is "$900". */
export function formatCompactPrice(cents: number): string {
  return formatPrice(cents).replace(/\.00$/, '');
}

/** The editable text of a price field; `parsePrice` is its inverse. */
export function formatPriceInput(cents: number | null | undefined): string {
  return typeof cents === 'number'
    ? formatCompactPrice(cents).replace(/[$,]/g, '')
    : '';
}

export type ParsedPrice =
  | { status: 'valid'; cents: number }
  | { status: 'empty' | 'invalid' | 'tooLarge' };

/** Parses a typed dollar amount with integer arithmetic. Ambiguous text is invalid. */
export function parsePrice(text: string): ParsedPrice {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { status: 'empty' };
  }
  const [, dollars = '', fraction = ''] = PRICE_PATTERN.exec(trimmedText) ?? [];
  if (dollars === '' && fraction === '') {
    return { status: 'invalid' };
  }
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return cents > MAX_PRICE_CENTS
    ? { status: 'tooLarge' }
    : { status: 'valid', cents };
}
