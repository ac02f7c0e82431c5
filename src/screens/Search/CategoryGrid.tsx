import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../api';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { CATEGORIES } from '../../libs/utils/categories';

const CATEGORY_ICONS: Record<Category, IconName> = {
  laptops: 'laptop',
  tablets: 'tablet',
  tvs: 'television',
  smartphones: 'cellphone',
  apparel: 'tshirt-crew-outline',
  shoes: 'shoe-sneaker',
  home: 'sofa-outline',
  other: 'headphones',
};

export function CategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'catalog']);
  return (
    <Section title={t('browse')}>
      <View style={styles.grid}>
        {CATEGORIES.map(category => {
          const label = t(`catalog:categories.${category}`);
          return (
            <Touchable
              role="button"
              key={category}
              aria-label={label}
              onPress={() => onSelect(category)}
              style={styles.tile}
            >
              <Icon name={CATEGORY_ICONS[category]} color="accentText" />
              <Text weight="semibold">{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    minHeight: sizes.row,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
