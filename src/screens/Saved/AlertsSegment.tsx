import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '../../api';
import { AlertSheet } from '../../components/Alerts/AlertSheet';
import { ContentColumn } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { RefreshControl } from '../../components/RefreshControl';
import { SyncPlaceholder } from '../../components/SyncPlaceholder';
import { useUser } from '../../libs/hooks/useSession';
import { useSyncState } from '../../libs/hooks/useSync';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { MAX_ALERT_COUNT } from '../../stores/alerts.actions';
import { AlertRow } from './AlertRow';
import { PushPermissionBanner } from './PushPermissionBanner';
import { SegmentHeader } from './SegmentHeader';
import { useAlertsSegment } from './useAlertsSegment';

export function AlertsSegment() {
  const styles = useStyles();
  const { rows, pullToRefresh, enabledCount, hasPushAlerts, hasRefreshFailed } =
    useAlertsSegment();
  const [editedProduct, setEditedProduct] = useState<ProductSummary>();

  if (rows.length === 0) {
    return <NoAlerts />;
  }
  return (
    <>
      {hasRefreshFailed && <OutdatedBanner hasRefreshFailed />}
      {hasPushAlerts && <PushPermissionBanner />}
      <ContentColumn>
        <FlashList
          data={rows}
          keyExtractor={row => row.alert.product_id}
          renderItem={({ item }) => (
            <AlertRow {...item} onEdit={setEditedProduct} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          refreshControl={<RefreshControl {...pullToRefresh} />}
          ListHeaderComponent={<AlertCount count={enabledCount} />}
        />
      </ContentColumn>
      {editedProduct && (
        <AlertSheet
          product={editedProduct}
          onClose={() => setEditedProduct(undefined)}
        />
      )}
    </>
  );
}

function AlertCount({ count }: { count: number }) {
  const { t } = useTranslation('alerts');
  return (
    <SegmentHeader
      countLabel={t('list.count', { count })}
      limitMessage={count >= MAX_ALERT_COUNT && t('errors.alert_limit_reached')}
    />
  );
}

function NoAlerts() {
  const { t } = useTranslation('alerts', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const hasLoaded = useSyncState(state => state.hasLoaded);
  if (!useUser()) {
    return (
      <EmptyState
        icon="bell-ring-outline"
        title={t('guestTitle')}
        message={t('guestMessage')}
        action={{
          label: t('signIn'),
          onPress: () => navigation.navigate('Login', { reason: 'alert' }),
        }}
      />
    );
  }
  if (!hasLoaded) {
    return <SyncPlaceholder />;
  }
  return (
    <EmptyState
      icon="bell-plus-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        label: t('browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
      }}
    />
  );
}

const useStyles = createStyles(() => ({
  // The last row can scroll clear of the Undo toast.
  content: {
    paddingHorizontal: spacing.listGutter,
    paddingBottom: sizes.actionBar,
  },
}));
