import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listStoreRechecks,
  setStoreRecheck,
  type StoreRecheckResponse,
} from '../../../api';
import { ContentWidth } from '../../../components/ContentWidth';
import { SwitchRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useNow } from '../../../libs/hooks/useDevice';
import { createStyles, spacing } from '../../../libs/theme';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { useCuratorNavigation } from '../hooks';
import { RecordList } from '../lists/RecordList';
import { useRecordList } from '../lists/useRecordList';
import { useAction } from '../useAction';
import { useSourceLabels } from './useSourceLabels';

export function RecheckList() {
  const styles = useStyles();
  const { t } = useTranslation(['sources', 'curator']);
  const navigation = useCuratorNavigation();
  const list = useRecordList(['rechecks'], async options => {
    const { data } = await listStoreRechecks(options);
    return {
      data: {
        items: data.items.map(recheck => ({
          ...recheck,
          id: recheck.store.id,
        })),
      },
    };
  });
  return (
    <>
      <ContentWidth>
        <Text variant="footnote" color="textMuted" style={styles.explanation}>
          {t('rechecks.explanation')}
        </Text>
      </ContentWidth>
      <RecordList
        list={list}
        renderRow={recheck => <RecheckRow recheck={recheck} />}
        emptyState={{
          icon: 'storefront-outline',
          ...t('curator:stores.empty', { returnObjects: true }),
          action: {
            label: t('curator:stores.add'),
            onPress: () => navigation.navigate('StoreForm'),
          },
        }}
      />
    </>
  );
}

function RecheckRow({ recheck }: { recheck: StoreRecheckResponse }) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'sources']);
  const { describeFailure } = useSourceLabels();
  const now = useNow();
  const { runAction, isPending } = useAction();
  const status = joinDetails(
    t('sources:rechecks.pages', { count: recheck.page_count }),
    recheck.checked_at &&
      t('sources:lastRun', { age: formatTimeAgo(t, recheck.checked_at, now) }),
    recheck.error_code &&
      t('sources:rechecks.failed', {
        count: recheck.failed_page_count,
        cause: describeFailure(recheck.error_code),
      }),
  );
  const setEnabled = (enabled: boolean) =>
    runAction(async client => {
      await setStoreRecheck({
        client,
        path: { store_id: recheck.store.id },
        body: { enabled },
      });
      return null;
    });
  return (
    <View style={styles.row}>
      <SwitchRow
        title={recheck.store.name}
        subtitle={recheck.enabled ? status : undefined}
        value={isPending ? !recheck.enabled : recheck.enabled}
        disabled={isPending}
        onValueChange={setEnabled}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  explanation: {
    paddingHorizontal: spacing.listGutter,
    paddingVertical: spacing.sm,
  },
  row: { paddingHorizontal: spacing.listGutter },
}));
