import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListRecord } from '../../api';
import { IconButton } from '../../components/IconButton';
import { ListThumbnail } from '../../components/Lists/ListThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListItems } from '../../libs/hooks/useLists';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { joinDetails, joinLabel } from '../../libs/utils/text';

interface SavedListRowProps {
  list: ListRecord;
  onOpenOptions: (list: ListRecord) => void;
}

export function SavedListRow({ list, onOpenOptions }: SavedListRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const items = useListItems(list.id);
  const checkedCount = items.filter(item => item.checked).length;
  const details = joinDetails(
    t('itemCount', { count: items.length }),
    checkedCount > 0 && t('checkedCount', { count: checkedCount }),
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={joinLabel(list.name, details)}
        onPress={() => navigation.navigate('List', { listId: list.id })}
        style={styles.link}
      >
        <ListThumbnail items={items} size={sizes.thumbnail} />
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2}>
            {list.name}
          </Text>
          <Text color="textMuted">{details}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        color="textMuted"
        label={t('options.label', { name: list.name })}
        onPress={() => onOpenOptions(list)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
