import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyLocation, StoreResponse } from '../api';
import { useDirections } from '../libs/hooks/useDirections';
import { createStyles, spacing } from '../libs/theme';
import { formatMiles } from '../libs/utils/area';
import { joinDetails, joinLabel } from '../libs/utils/text';
import { Button } from './Button';
import { StoreAvatar } from './StoreAvatar';
import { Text } from './Text';

interface StoreHeaderProps {
  store: StoreResponse;
  /** Adds the distance, the address and Directions. */
  location: NearbyLocation | null;
}

export function StoreHeader({ store, location }: StoreHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  const openDirections = useDirections();
  const address = joinLabel(location?.address, location?.city);
  return (
    <View style={styles.header}>
      <StoreAvatar store={store} />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="headline" weight="bold">
          {store.name}
        </Text>
        {location && (
          <Text variant="footnote" color="textMuted">
            {joinDetails(
              t('distance', { miles: formatMiles(location.distance_miles) }),
              address,
            )}
          </Text>
        )}
      </View>
      {location && (
        <Button
          variant="text"
          label={t('directions')}
          aria-label={t('directionsLabel', { store: store.name, address })}
          onPress={() => openDirections(store, location)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.md,
  },
  // With large text, Directions wraps to a line of its own instead of squeezing this column.
  text: { flex: 1, minWidth: '50%' },
}));
