import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { Text } from '../Text';
import { PositionButton } from './PositionButton';
import { RadiusControl } from './RadiusControl';
import { ZipForm } from './ZipForm';

interface AreaSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AreaSheet({ isVisible, onClose }: AreaSheetProps) {
  const { t } = useTranslation('local');
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('area.title')}
      onClose={onClose}
    >
      <RadiusControl />
      <ZipForm submitLabel={t('area.useZip')} onChosen={onClose} />
      <PositionButton onFound={onClose} />
      <Text variant="caption" color="textMuted" align="center">
        {t('area.credit')}
      </Text>
    </BottomSheet>
  );
}
