import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListRecord } from '../../api';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListOptionsSheet } from '../../components/Lists/ListOptionsSheet';
import { SyncPlaceholder } from '../../components/SyncPlaceholder';
import { Text } from '../../components/Text';
import { useLists } from '../../libs/hooks/useLists';
import { useUser } from '../../libs/hooks/useSession';
import { useSyncState } from '../../libs/hooks/useSync';
import { createStyles, spacing } from '../../libs/theme';
import { MAX_LIST_COUNT } from '../../stores/lists.actions';
import { NewListSheet } from './NewListSheet';
import { SavedListRow } from './SavedListRow';
import { SegmentContent } from './SegmentContent';
import { SegmentHeader } from './SegmentHeader';

export function ListsSegment() {
  const { t } = useTranslation('saved');
  const lists = useLists();
  const hasLoaded = useSyncState(state => state.hasLoaded);
  const [isCreating, setIsCreating] = useState(false);
  const [optionsList, setOptionsList] = useState<ListRecord | null>(null);
  const openForm = () => setIsCreating(true);

  return (
    <>
      {lists.length === 0 && !hasLoaded && <SyncPlaceholder />}
      {lists.length === 0 && hasLoaded && (
        <EmptyState
          icon="playlist-check"
          title={t('lists.emptyTitle')}
          message={t('lists.emptyMessage')}
          action={{ label: t('lists.create'), onPress: openForm }}
        />
      )}
      {lists.length > 0 && (
        <SegmentContent>
          <ListsHeader listCount={lists.length} onCreate={openForm} />
          {[...lists].reverse().map(list => (
            <SavedListRow
              key={list.id}
              list={list}
              onOpenOptions={setOptionsList}
            />
          ))}
          <GuestNote />
        </SegmentContent>
      )}
      {isCreating && <NewListSheet onClose={() => setIsCreating(false)} />}
      {optionsList && (
        <ListOptionsSheet
          list={optionsList}
          onClose={() => setOptionsList(null)}
        />
      )}
    </>
  );
}

interface ListsHeaderProps {
  listCount: number;
  onCreate: () => void;
}

function ListsHeader({ listCount, onCreate }: ListsHeaderProps) {
  const { t } = useTranslation(['saved', 'lists']);
  const isFull = listCount >= MAX_LIST_COUNT;
  return (
    <SegmentHeader
      countLabel={t('lists.count', { count: listCount })}
      limitMessage={isFull && t('lists:errors.list_limit_reached')}
      action={
        <Button
          variant="text"
          icon="plus"
          label={t('lists:newList')}
          disabled={isFull}
          onPress={onCreate}
        />
      }
    />
  );
}

function GuestNote() {
  const styles = useStyles();
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  if (useUser()) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Text variant="footnote" color="textMuted" align="center">
        {t('lists.guestNote')}
      </Text>
      <Button
        variant="text"
        label={t('lists.signIn')}
        onPress={() => navigation.navigate('Login')}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  note: { paddingTop: spacing.xxl },
}));
