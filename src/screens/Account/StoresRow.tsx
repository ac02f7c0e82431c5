import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RetryBanner } from '../../components/RetryBanner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StoreAvatar } from '../../components/StoreAvatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePreference } from '../../libs/hooks/usePreference';
import { useSavePreference } from '../../libs/hooks/useSavePreference';
import { useStoreList } from '../../libs/hooks/useStoreList';
import { avatarSizes, createStyles, sizes, spacing } from '../../libs/theme';
import { SelectionRow } from './SelectionRow';
import { useSelection } from './useSelection';

const SKELETON_ROW_COUNT = 5;

export function StoresRow() {
  const { t } = useTranslation('account');
  return (
    <SelectionRow
      icon="storefront-outline"
      title={t('stores.title')}
      message={t('stores.message')}
      selectedCount={usePreference('preferred_stores').length}
    >
      <StoreOptions />
    </SelectionRow>
  );
}

function StoreOptions() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const stores = useStoreList();
  const savePreference = useSavePreference();
  const { isSelected, toggleValue } = useSelection(
    usePreference('preferred_stores'),
    storeIds => savePreference('preferred_stores', storeIds),
  );

  if (!stores.data) {
    return stores.isError ? (
      <RetryBanner title={t('stores.failed')} onRetry={stores.refetch} />
    ) : (
      <StoresSkeleton />
    );
  }
  if (stores.data.length === 0) {
    return <Text weight="semibold">{t('stores.empty')}</Text>;
  }
  return (
    <View>
      {stores.data.map(store => (
        <Touchable
          key={store.id}
          role="checkbox"
          aria-label={store.name}
          aria-checked={isSelected(store.id)}
          style={styles.row}
          onPress={() => toggleValue(store.id)}
        >
          <StoreAvatar store={store} />
          <Text variant="callout" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          {isSelected(store.id) ? (
            <Icon name="star" color="accentText" />
          ) : (
            <Icon name="star-outline" color="textMuted" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

function StoresSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={avatarSizes.md} height={avatarSizes.md} />
          <SkeletonBlock width="50%" />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
}));
