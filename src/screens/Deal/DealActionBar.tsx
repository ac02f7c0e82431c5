import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../../api';
import { ActionBar } from '../../components/ActionBar';
import {
  AlertBarItem,
  AlertsUnsupportedNote,
} from '../../components/Alerts/AlertActions';
import { GoToStoreButton } from '../../components/GoToStore/GoToStoreButton';
import { AddToListBarItem } from '../../components/Lists/AddToListActions';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles } from '../../libs/theme';

export function DealActionBar({ deal }: { deal: DealResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const { isWide } = useWindowLayout();
  return (
    <ActionBar isInline={isWide}>
      {deal.product_id === null && (
        <Text variant="footnote" color="textMuted" style={styles.reason}>
          {t('add.noProduct')}
        </Text>
      )}
      {deal.product_id !== null && (
        <AlertsUnsupportedNote stores={[deal.store]} />
      )}
      <AddToListBarItem deal={deal} />
      <AlertBarItem deal={deal} />
      <GoToStoreButton
        destination={{ store: deal.store, url: deal.url, deal_id: deal.id }}
      />
    </ActionBar>
  );
}

const useStyles = createStyles(() => ({ reason: { width: '100%' } }));
