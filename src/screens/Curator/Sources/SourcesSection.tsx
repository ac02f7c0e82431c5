import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSources, type SourceResponse } from '../../../api';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useNow } from '../../../libs/hooks/useDevice';
import { createStyles } from '../../../libs/theme';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { useCuratorNavigation } from '../hooks';
import { ListFilter } from '../lists/ListFilter';
import { RecordIcon } from '../lists/RecordIcon';
import { RecordList } from '../lists/RecordList';
import { RecordRow } from '../lists/RecordRow';
import { useRecordList } from '../lists/useRecordList';
import { RecheckList } from './RecheckList';
import { useSourceLabels } from './useSourceLabels';

const VIEWS = ['feeds', 'rechecks'] as const;

export function SourcesSection() {
  const { t } = useTranslation('sources');
  const [view, setView] = useState<(typeof VIEWS)[number]>('feeds');
  return (
    <>
      <ListFilter
        label={t('title')}
        value={view}
        onChange={setView}
        options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
      />
      {view === 'feeds' ? <SourceList /> : <RecheckList />}
    </>
  );
}

function SourceList() {
  const { t } = useTranslation('sources');
  const navigation = useCuratorNavigation();
  const list = useRecordList(['sources'], options => listSources(options));
  const addSource = {
    label: t('add'),
    onPress: () => navigation.navigate('SourceForm'),
  };
  return (
    <RecordList
      list={list}
      renderRow={source => <SourceCard source={source} />}
      addAction={addSource}
      emptyState={{
        icon: 'rss',
        ...t('empty', { returnObjects: true }),
      }}
    />
  );
}

function SourceCard({ source }: { source: SourceResponse }) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'sources']);
  const { describeRun } = useSourceLabels();
  const navigation = useCuratorNavigation();
  const now = useNow();
  const { last_run: lastRun, active_run: activeRun } = source;
  return (
    <RecordRow
      leading={
        <RecordIcon
          name={source.kind === 'deal_feed' ? 'rss' : 'table-large'}
        />
      }
      title={source.name}
      caption={joinDetails(
        t(`sources:kinds.${source.kind}.label`),
        lastRun?.finished_at
          ? t('sources:lastRun', {
              age: formatTimeAgo(t, lastRun.finished_at, now),
            })
          : t('sources:neverRun'),
      )}
      onPress={() => navigation.navigate('Source', { sourceId: source.id })}
    >
      {source.paused && <Badge label={t('sources:paused')} />}
      {activeRun && <Badge tone="accent" label={describeRun(activeRun)} />}
      {lastRun && (
        <Text
          variant="footnote"
          weight="semibold"
          color={lastRun.error_code ? 'danger' : 'success'}
          style={styles.result}
        >
          {describeRun(lastRun)}
        </Text>
      )}
    </RecordRow>
  );
}

const useStyles = createStyles(() => ({ result: { flexShrink: 1 } }));
