import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  useList,
  useListItems,
  useMergedListId,
} from '../../libs/hooks/useLists';
import { createStyles, spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../types/routes';
import { ListActionBar } from './ListActionBar';
import { ListItems } from './ListItems';
import { ListMenuButton } from './ListMenuButton';
import { MissingList } from './MissingList';
import { useWatchOffer } from './useWatchOffer';
import { WatchOffer } from './WatchOffer';

export function ListScreen({ route, navigation }: StackScreenProps<'List'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const listId = useMergedListId(route.params.listId);
  const list = useList(listId);
  const hasItems = useListItems(listId).length > 0;
  const watchOffer = useWatchOffer(listId);
  const [isRemoving, setIsRemoving] = useState(false);
  // The address of a merged list must survive a reload of the web version.
  useEffect(() => {
    if (listId !== route.params.listId) {
      navigation.setParams({ listId });
    }
  }, [listId, navigation, route.params.listId]);

  if (!list) {
    return <MissingList />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        left={<BackButton />}
        right={
          isRemoving ? (
            <Button
              variant="text"
              label={t('actions.done')}
              onPress={() => setIsRemoving(false)}
              style={styles.done}
            />
          ) : (
            <ListMenuButton
              list={list}
              onRemoveItems={hasItems ? () => setIsRemoving(true) : undefined}
            />
          )
        }
      />
      <ListItems listId={listId} isRemoving={isRemoving} />
      <WatchOffer offer={watchOffer} />
      <ListActionBar listId={listId} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ done: { paddingRight: spacing.sm } }));
