import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Price } from '../../components/Price';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useIsNarrow } from '../../libs/hooks/useIsNarrow';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { summarizeProduct } from '../../libs/utils/productSummary';
import { joinDetails } from '../../libs/utils/text';
import type { ScannedItem } from './useScannedItems';

interface ScannedItemsProps {
  listName: string;
  items: ScannedItem[];
  onChangeList: () => void;
}

export function ScannedItems({
  listName,
  items,
  onChangeList,
}: ScannedItemsProps) {
  const styles = useStyles();
  const { t } = useTranslation('scanner');
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text weight="semibold" numberOfLines={2} style={styles.text}>
          {t('list.current', { name: listName })}
        </Text>
        <Button
          variant="text"
          label={t('list.change')}
          aria-label={t('list.changeLabel')}
          onPress={onChangeList}
        />
      </View>
      {/* The key scrolls back to the top for each new item. */}
      <ScrollView key={items[0]?.id} nestedScrollEnabled style={styles.items}>
        {items.map(item => (
          <ScannedItemRow key={item.id} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}

function ScannedItemRow({ item }: { item: ScannedItem }) {
  const styles = useStyles();
  const { t } = useTranslation(['scanner', 'catalog', 'common']);
  const { product, outcome, undoScan } = item;
  const lowestCents = product.lowest_price_cents;
  const isNarrow = useIsNarrow();
  const condition = useConditionLabel(
    summarizeProduct(product).lowest_condition,
  );
  return (
    <View style={[styles.row, styles.item]}>
      {!isNarrow && <ProductImage url={product.image_url} size={sizes.row} />}
      <View style={styles.text}>
        <View style={styles.outcome}>
          <Icon name="check-circle" size="xs" color="success" />
          <Text
            variant="footnote"
            weight="semibold"
            color="success"
            numberOfLines={1}
            style={styles.text}
          >
            {outcome}
          </Text>
        </View>
        <Text numberOfLines={isNarrow ? 2 : 1}>{product.title}</Text>
        <View style={styles.priceLine}>
          {lowestCents !== null && <Price cents={lowestCents} />}
          <Text variant="footnote" color="textMuted">
            {lowestCents === null
              ? t('catalog:nothingInStock')
              : joinDetails(
                  condition,
                  t('catalog:offerCount', { count: product.offer_count }),
                )}
          </Text>
        </View>
      </View>
      {undoScan && (
        <Button
          variant="text"
          label={t('common:actions.undo')}
          aria-label={t('list.undoLabel', { title: product.title })}
          onPress={undoScan}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  section: { marginVertical: -spacing.sm },
  items: { maxHeight: sizes.scannedItems },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  item: {
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
