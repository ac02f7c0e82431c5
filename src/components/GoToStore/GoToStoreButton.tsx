import { useTranslation } from 'react-i18next';

import { createStyles } from '../../libs/theme';
import { Button, type ButtonProps } from '../Button';
import { useGoToStore, type StoreDestination } from './useGoToStore';

interface GoToStoreButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'variant'>
> {
  destination: StoreDestination;
  onLeave?: () => void;
}

/** Fills the free width of a row of buttons. */
export function GoToStoreButton({
  destination,
  label,
  variant,
  onLeave,
}: GoToStoreButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('store');
  const { goToStore, storeNotice } = useGoToStore(onLeave);
  return (
    <>
      <Button
        variant={variant}
        label={label ?? t('goToStore')}
        onPress={() => goToStore(destination)}
        style={styles.button}
      />
      {storeNotice}
    </>
  );
}

const useStyles = createStyles(() => ({
  button: { flexGrow: 1, flexShrink: 1 },
}));
