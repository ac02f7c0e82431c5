import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  deleteSource,
  pauseSource,
  resumeSource,
  runSource,
  type RunResponse,
  type SourceResponse,
} from '../../../api';
import { ActionBar } from '../../../components/ActionBar';
import { BackButton } from '../../../components/BackButton';
import { IconButton } from '../../../components/IconButton';
import { ListRow, SwitchRow } from '../../../components/ListRow';
import { OutdatedBanner } from '../../../components/OutdatedBanner';
import { Screen, ScreenContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useAdapters } from '../../../libs/hooks/useDependencies';
import { useNow } from '../../../libs/hooks/useDevice';
import { createStyles } from '../../../libs/theme';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { uploadFeedFile } from '../../../services/upload.service';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ActionButton } from '../ActionButton';
import { useCuratorNavigation, useStoreById } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { useAction } from '../useAction';
import { RunBanner } from './RunBanner';
import { useSourceLabels } from './useSourceLabels';
import { useSource } from './useSource';

const MAX_VISIBLE_RUN_COUNT = 10;

export function SourceScreen({
  route,
  navigation,
}: CuratorScreenProps<'Source'>) {
  const { t } = useTranslation('sources');
  const { sourceId } = route.params;
  const query = useSource(sourceId);
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('edit')}
      onPress={() => navigation.navigate('SourceForm', { sourceId })}
    />
  );
  return (
    <RecordLoader title={t('source')} query={query}>
      {({ source, runs }) => (
        <Screen>
          <ScreenHeader
            title={source.name}
            left={<BackButton />}
            right={editButton}
          />
          <OutdatedBanner hasRefreshFailed={query.isRefetchError} />
          <ScreenContent>
            <RunBanner run={source.active_run ?? source.last_run} />
            <SourceSettings source={source} />
            {runs.length > 0 && <RunHistory runs={runs} />}
            <ActionButton
              icon="trash-can-outline"
              label={t('delete.label')}
              confirmation={{
                ...t('delete.dialog', { returnObjects: true }),
                isDestructive: true,
              }}
              action={async client => {
                await deleteSource({ client, path: { source_id: sourceId } });
                if (navigation.isFocused()) {
                  navigation.goBack();
                }
                return t('delete.done');
              }}
            />
          </ScreenContent>
          <RunActions source={source} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function SourceSettings({ source }: { source: SourceResponse }) {
  const { t } = useTranslation(['common', 'sources']);
  const { formatInterval } = useSourceLabels();
  const store = useStoreById(source.store_id);
  const { runAction, isPending } = useAction();
  const setScheduled = (isScheduled: boolean) =>
    runAction(async client => {
      await (isScheduled ? resumeSource : pauseSource)({
        client,
        path: { source_id: source.id },
      });
      return t(isScheduled ? 'sources:resumed' : 'sources:pausedDone');
    });
  return (
    <View>
      <ListRow
        icon="link-variant"
        title={joinDetails(
          t(`sources:kinds.${source.kind}.label`),
          source.kind === 'merchant_feed' && store?.name,
        )}
        subtitle={source.url ?? t('sources:filesOnly')}
      />
      {source.url !== null && (
        <SwitchRow
          icon="timer-outline"
          title={t('sources:scheduled')}
          subtitle={
            source.paused
              ? t('sources:paused')
              : formatInterval(source.interval_minutes)
          }
          value={isPending ? source.paused : !source.paused}
          disabled={isPending}
          onValueChange={setScheduled}
        />
      )}
    </View>
  );
}

function RunHistory({ runs }: { runs: RunResponse[] }) {
  const { t } = useTranslation(['common', 'sources']);
  const { describeRun } = useSourceLabels();
  const navigation = useCuratorNavigation();
  const now = useNow();
  // Uploads are rare and their reports matter most, so older ones are listed too.
  const visibleRuns = runs.filter(
    (run, index) => index < MAX_VISIBLE_RUN_COUNT || run.file_name,
  );
  return (
    <Section title={t('sources:runs')}>
      <View>
        {visibleRuns.map(run => (
          <ListRow
            key={run.id}
            icon={
              run.error_code
                ? 'alert-circle-outline'
                : run.finished_at
                  ? 'check-circle-outline'
                  : 'sync'
            }
            title={describeRun(run)}
            subtitle={joinDetails(
              formatTimeAgo(t, run.queued_at, now),
              run.file_name,
            )}
            onPress={() => navigation.navigate('RunReport', { runId: run.id })}
          />
        ))}
      </View>
    </Section>
  );
}

function RunActions({ source }: { source: SourceResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('sources');
  const navigation = useCuratorNavigation();
  const { documentPicker } = useAdapters();
  const isBusy = source.active_run !== null;
  return (
    <ActionBar>
      <ActionButton
        variant={source.url ? 'secondary' : 'primary'}
        label={t('upload')}
        disabled={isBusy}
        style={styles.button}
        action={async client => {
          const file = await documentPicker.pickDocument();
          const run =
            file && (await uploadFeedFile(client, source.id, file)).active_run;
          if (run && navigation.isFocused()) {
            navigation.navigate('RunReport', { runId: run.id });
          }
          return run && t('uploaded');
        }}
      />
      {source.url !== null && (
        <ActionButton
          variant="primary"
          label={t('runNow')}
          disabled={isBusy}
          style={styles.button}
          action={async client => {
            await runSource({ client, path: { source_id: source.id } });
            return t('runQueued');
          }}
        />
      )}
    </ActionBar>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
