import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PurchasePlanCard } from '../../components/PurchasePlans/PurchasePlanCard';
import { Text } from '../../components/Text';
import { useListItems } from '../../libs/hooks/useLists';
import { createStyles, radii, spacing } from '../../libs/theme';

export function TotalCard({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const items = useListItems(listId);

  if (items.every(item => item.checked)) {
    return (
      <View style={[styles.card, styles.done]}>
        <Text variant="footnote" color="success">
          {t('total.doneMessage')}
        </Text>
        <View style={styles.doneTitle}>
          <Icon name="check-all" size="lg" color="success" />
          <Text variant="display" color="success">
            {t('total.doneTitle')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <PurchasePlanCard listId={listId} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.xxs,
    margin: spacing.listGutter,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  done: { backgroundColor: colors.successSurface },
  doneTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
