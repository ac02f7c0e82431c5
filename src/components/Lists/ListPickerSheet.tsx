import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListRecord } from '../../api';
import {
  useListActions,
  useListItems,
  useLists,
} from '../../libs/hooks/useLists';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ListNameForm } from './ListNameForm';
import { ListThumbnail } from './ListThumbnail';
import { useListNameForm } from './useListNameForm';

export type PickedList = Pick<ListRecord, 'id' | 'name'>;

interface ListPickerSheetProps {
  title: string;
  /** The label of the button that creates a list and selects it. */
  createLabel: string;
  /** Marks the lists that hold this product. */
  productId?: string;
  /** Marks this list. */
  selectedListId?: string;
  /** Receives an existing or a new list. The caller closes the sheet. */
  onSelect: (list: PickedList) => void;
  onClose: () => void;
}

/** Mount it to open it. Without any list it starts with the form. */
export function ListPickerSheet({
  title,
  createLabel,
  onClose,
  ...rowProps
}: ListPickerSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const lists = useLists();
  const { createList } = useListActions();
  const [isCreating, setIsCreating] = useState(lists.length === 0);
  const form = useListNameForm({
    initialName: lists.length === 0 ? t('form.firstName') : '',
    onSubmit: async name =>
      rowProps.onSelect({ id: await createList(name), name: name.trim() }),
    onClose,
  });

  return (
    <BottomSheet isVisible title={title} onClose={form.requestClose}>
      {isCreating ? (
        <ListNameForm form={form} submitLabel={createLabel} />
      ) : (
        <View>
          <Touchable
            role="button"
            aria-label={t('newList')}
            onPress={() => setIsCreating(true)}
            style={styles.row}
          >
            <View style={styles.newListIcon}>
              <Icon name="plus" color="accentText" />
            </View>
            <Text variant="callout" weight="semibold" color="accentText">
              {t('newList')}
            </Text>
          </Touchable>
          {[...lists].reverse().map(list => (
            <PickerRow key={list.id} list={list} {...rowProps} />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

type PickerRowProps = { list: ListRecord } & Pick<
  ListPickerSheetProps,
  'productId' | 'selectedListId' | 'onSelect'
>;

function PickerRow({
  list,
  productId,
  selectedListId,
  onSelect,
}: PickerRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const items = useListItems(list.id);
  const hasProduct = items.some(item => item.product_id === productId);
  const details = joinDetails(
    t('itemCount', { count: items.length }),
    hasProduct && t('add.onList'),
  );
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(list.name, details)}
      onPress={() => onSelect(list)}
      style={styles.row}
    >
      <ListThumbnail items={items} size={sizes.row} />
      <View style={styles.text}>
        <Text variant="callout" weight="semibold" numberOfLines={2}>
          {list.name}
        </Text>
        <Text variant="footnote" color="textMuted">
          {details}
        </Text>
      </View>
      {(hasProduct || list.id === selectedListId) && (
        <Icon name="check-circle" color="success" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  newListIcon: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
}));
