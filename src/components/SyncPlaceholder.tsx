import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../libs/hooks/useDevice';
import { useSynchronize, useSyncState } from '../libs/hooks/useSync';
import { ContentColumn } from './ContentColumn';
import { EmptyState } from './EmptyState';
import { ProductRowSkeleton } from './ProductRow';

/** The loading, error and offline states of synced records, for as long as `hasLoaded` is false. */
export function SyncPlaceholder() {
  const { t } = useTranslation(['common', 'saved']);
  const isOnline = useIsOnline();
  const hasFailed = useSyncState(state => state.hasFailed);
  const synchronize = useSynchronize();
  if (isOnline && !hasFailed) {
    return (
      <ContentColumn>
        <ProductRowSkeleton rowCount={4} />
      </ContentColumn>
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={t('saved:loadFailed')}
      action={{ label: t('actions.retry'), onPress: () => synchronize() }}
    />
  );
}
