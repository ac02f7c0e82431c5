import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, spacing } from '../../libs/theme';
import { SaveSearchButton } from './SaveSearchButton';
import type { Search } from './useSearch';

/** Says so when the server ran something other than the typed query. */
export function ResultsHeader({
  search: { criteria, interpretation },
}: {
  search: Search;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'catalog']);
  const isLiteral =
    !interpretation?.corrected_query &&
    !interpretation?.is_partial_match &&
    !interpretation?.inferred_category;
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.notes}>
        {isLiteral && <Note text={t('totalsNote')} />}
        {!!interpretation?.corrected_query && (
          <Note
            text={t('correctedQuery')}
            emphasis={interpretation.corrected_query}
          />
        )}
        {interpretation?.is_partial_match && <Note text={t('partialMatch')} />}
        {interpretation?.inferred_category && (
          <Note
            text={t('inferredCategory')}
            emphasis={t(
              `catalog:categories.${interpretation.inferred_category}`,
            )}
          />
        )}
      </View>
      <SaveSearchButton criteria={criteria} />
    </View>
  );
}

function Note({ text, emphasis }: { text: string; emphasis?: string }) {
  return (
    <Text variant="footnote" color="textMuted">
      {text}
      {emphasis && (
        <Text variant="footnote" weight="bold">{` ${emphasis}`}</Text>
      )}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.listGutter,
  },
  // With large text the button wraps to a line of its own.
  notes: { flex: 1, minWidth: '50%' },
}));
