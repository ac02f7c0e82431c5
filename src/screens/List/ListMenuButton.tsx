import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRecord } from '../../api';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListOptionsSheet } from '../../components/Lists/ListOptionsSheet';

interface ListMenuButtonProps {
  list: ListRecord;
  /** Without it, the menu has no "Remove items". */
  onRemoveItems?: () => void;
}

export function ListMenuButton({ list, onRemoveItems }: ListMenuButtonProps) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('options.label', { name: list.name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListOptionsSheet
          list={list}
          onDeleted={navigation.goBack}
          onClose={closeMenu}
        >
          {onRemoveItems && (
            <ListRow
              icon="playlist-minus"
              title={t('options.removeItems')}
              onPress={() => {
                closeMenu();
                onRemoveItems();
              }}
            />
          )}
        </ListOptionsSheet>
      )}
    </>
  );
}
