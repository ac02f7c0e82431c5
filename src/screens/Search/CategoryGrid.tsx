import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../api';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { CATEGORIES } from '../../libs/utils/categories';

export function CategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'catalog']);
  const { isWide } = useWindowLayout();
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
              style={[styles.tile, isWide && styles.wideTile]}
            >
              <Icon name={CATEGORY_ICONS[category]} color="accentText" />
              <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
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
  wideTile: { flexBasis: '22%' },
}));
