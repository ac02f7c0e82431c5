import type { Category } from '../api';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  laptops: 'laptop',
  tablets: 'tablet',
  tvs: 'television',
  smartphones: 'cellphone',
  apparel: 'tshirt-crew-outline',
  shoes: 'shoe-sneaker',
  home: 'sofa-outline',
  other: 'tag-outline',
};
