import { useTranslation } from 'react-i18next';

import { listStores } from '../../../api';
import { Badge } from '../../../components/Badge';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { useCuratorNavigation } from '../hooks';
import { RecordList } from '../lists/RecordList';
import { RecordRow } from '../lists/RecordRow';
import { useRecordList } from '../lists/useRecordList';

export function StoresSection() {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const list = useRecordList(['stores'], options => listStores(options));
  const addStore = {
    label: t('stores.add'),
    onPress: () => navigation.navigate('StoreForm'),
  };
  return (
    <RecordList
      list={list}
      renderRow={store => (
        <RecordRow
          leading={<StoreAvatar store={store} size="lg" />}
          title={store.name}
          caption={store.website_url.replace('https://', '')}
          onPress={() =>
            navigation.navigate('StoreForm', { storeId: store.id })
          }
        >
          <Badge size="sm" label={t(`stores.kinds.${store.kind}`)} />
          {!store.alerts_supported && (
            <Badge size="sm" label={t('stores.noAlerts')} />
          )}
        </RecordRow>
      )}
      addAction={addStore}
      emptyState={{
        icon: 'storefront-outline',
        ...t('stores.empty', { returnObjects: true }),
      }}
    />
  );
}
