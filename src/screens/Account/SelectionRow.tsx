import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';

interface SelectionRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  selectedCount: number;
}

/** A row that opens `children`, a set of options, in a sheet. */
export function SelectionRow({
  icon,
  title,
  message,
  selectedCount,
  children,
}: SelectionRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={
          selectedCount > 0
            ? t('selection.count', { count: selectedCount })
            : t('selection.none')
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={
          <Button
            label={t('common:actions.done')}
            style={styles.button}
            onPress={closeSheet}
          />
        }
      >
        <Text color="textMuted">{message}</Text>
        {children}
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
