import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePositionRequest,
  type PositionStatus,
} from '../../libs/hooks/useArea';
import { createStyles, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { GroupedListSkeleton } from '../GroupedList';
import { ScreenContent } from '../Screen';
import { Text } from '../Text';
import { AreaSheet } from './AreaSheet';
import { PositionButton } from './PositionButton';
import { ZipForm } from './ZipForm';

/** Replaces content that needs an area: it explains and asks for the position, or a ZIP code. */
export function AreaPrompt({ status }: { status: PositionStatus | null }) {
  switch (status) {
    case 'unasked':
      return <PermissionExplanation />;
    case 'denied':
    case 'timeout':
    case 'unavailable':
      return <ZipPrompt failure={status} />;
    default:
      return <GroupedListSkeleton />;
  }
}

function PermissionExplanation() {
  const { t } = useTranslation('local');
  const { requestPosition, isLocating } = usePositionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={t('introduction.title')}
      message={t('introduction.message')}
      action={{
        label: t('position.request'),
        isLoading: isLocating,
        onPress: requestPosition,
      }}
    >
      <Button
        variant="text"
        label={t('area.enterZip')}
        onPress={() => setIsSheetOpen(true)}
      />
      <AreaSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </EmptyState>
  );
}

/** Starts at the top of the screen, so that the field and its button stay above the keyboard. */
function ZipPrompt({
  failure,
}: {
  failure: 'denied' | 'timeout' | 'unavailable';
}) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  return (
    <ScreenContent>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" weight="bold">
          {t('zipPrompt.title')}
        </Text>
        <Text color="textMuted">
          {t(`position.${failure}`)} {t('position.fallback')}
        </Text>
      </View>
      <ZipForm submitLabel={t('zipPrompt.submit')} />
      <PositionButton />
    </ScreenContent>
  );
}

const useStyles = createStyles(() => ({
  heading: { gap: spacing.xs },
}));
