import type { Category } from '../../api';

/** In display order. */
export const CATEGORIES = [
  'laptops',
  'tablets',
  'tvs',
  'smartphones',
  'apparel',
  'shoes',
  'home',
  'other',
] as const satisfies readonly Category[];
