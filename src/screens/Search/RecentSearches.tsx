import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useStores } from '../../libs/hooks/useDependencies';
import { useToast } from '../../libs/hooks/useToast';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}) {
  const { t } = useTranslation(['search', 'common']);
  const showToast = useToast();
  const { queries, addQuery, removeQuery, setQueries } = useStore(
    useStores().recentSearches,
  );

  if (queries.length === 0) {
    return null;
  }
  const clearQueries = () => {
    setQueries([]);
    showToast({
      message: t('recent.cleared'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => setQueries(queries),
      },
    });
  };
  const selectQuery = (query: string) => {
    Keyboard.dismiss();
    addQuery(query);
    onSelect(query);
  };
  return (
    <Section
      title={t('recent.title')}
      accessory={
        <Button
          variant="text"
          label={t('recent.clear')}
          onPress={clearQueries}
        />
      }
    >
      <View>
        {queries.map(query => (
          <ListRow
            key={query}
            icon="history"
            title={query}
            onPress={() => selectQuery(query)}
            trailing={
              <IconButton
                icon="close"
                size="sm"
                color="textMuted"
                label={t('recent.remove', { query })}
                onPress={() => removeQuery(query)}
              />
            }
          />
        ))}
      </View>
    </Section>
  );
}
