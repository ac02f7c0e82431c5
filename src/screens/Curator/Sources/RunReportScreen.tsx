import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getRunReport,
  type RowProblemResponse,
  type RunCounts,
} from '../../../api';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { createStyles, radii, sizes, spacing } from '../../../libs/theme';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { RunBanner } from './RunBanner';
import { COUNT_NAMES } from './useSourceLabels';
import { getRunPollInterval } from './useSource';

const MIN_TILE_COUNT = 4;
const PROBLEM_PAGE_SIZE = 50;

export function RunReportScreen({ route }: CuratorScreenProps<'RunReport'>) {
  const { t } = useTranslation('sources');
  const { runId } = route.params;
  const query = useCuratorQuery(
    ['runs', runId],
    options => getRunReport({ ...options, path: { run_id: runId } }),
    getRunPollInterval,
  );
  return (
    <RecordLoader title={t('report.title')} query={query}>
      {report => (
        <Screen>
          <ScreenHeader title={t('report.title')} left={<BackButton />} />
          <ScreenContent>
            <RunBanner run={{ ...report, counts: null }} />
            {report.counts && <CountTiles counts={report.counts} />}
            <RowProblems
              title={t('report.rejectedRows')}
              problems={report.rejected_rows}
              totalCount={report.counts?.rejected_count}
            />
            <RowProblems
              title={t('report.warnings')}
              problems={report.warnings}
              totalCount={report.counts?.warning_count}
            />
          </ScreenContent>
        </Screen>
      )}
    </RecordLoader>
  );
}

function CountTiles({ counts }: { counts: RunCounts }) {
  const styles = useStyles();
  const { t } = useTranslation('sources');
  const names = COUNT_NAMES.filter(
    (name, index) => index < MIN_TILE_COUNT || counts[name] > 0,
  );
  return (
    <View style={styles.tiles}>
      {names.map(name => (
        <View key={name} accessible style={styles.tile}>
          <Text
            variant="title"
            weight="bold"
            color={
              name === 'rejected_count' && counts[name] > 0 ? 'danger' : 'text'
            }
          >
            {counts[name].toLocaleString('en-US')}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t(`counts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface RowProblemsProps {
  title: string;
  problems: RowProblemResponse[];
  /** The server keeps only the first problems of a file. */
  totalCount: number | undefined;
}

function RowProblems({ title, problems, totalCount = 0 }: RowProblemsProps) {
  const { t } = useTranslation('sources');
  const [visibleCount, setVisibleCount] = useState(PROBLEM_PAGE_SIZE);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View>
        {problems.slice(0, visibleCount).map(({ line, cause }, index) => (
          <ListRow
            key={index}
            title={t('report.line', { line })}
            subtitle={cause}
          />
        ))}
      </View>
      {visibleCount < problems.length ? (
        <Button
          variant="text"
          label={t('report.showMore')}
          onPress={() => setVisibleCount(visibleCount + PROBLEM_PAGE_SIZE)}
        />
      ) : (
        totalCount > problems.length && (
          <Text variant="footnote" color="textMuted">
            {t('report.omitted', { count: totalCount - problems.length })}
          </Text>
        )
      )}
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: sizes.stateIcon,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
