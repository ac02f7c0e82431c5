import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePositionRequest,
  type PositionFailure,
  type PositionStatus,
} from '../../libs/hooks/useArea';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { GroupedListSkeleton } from '../GroupedList';
import { Icon } from '../Icon';
import { ScreenContent } from '../Screen';
import { Text } from '../Text';
import { AreaSheet } from './AreaSheet';
import { PositionButton } from './PositionButton';
import { RowSkeleton } from './RowSkeleton';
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
      return <GroupedListSkeleton itemSkeleton={<RowSkeleton />} />;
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
function ZipPrompt({ failure }: { failure: PositionFailure }) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  return (
    <ScreenContent>
      <View style={styles.heading}>
        <View style={styles.circle}>
          <Icon name="map-marker-radius-outline" size="lg" color="accentText" />
        </View>
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant="title" weight="bold">
            {t('zipPrompt.title')}
          </Text>
          <Text color="textMuted">{t('zipPrompt.message')}</Text>
        </View>
      </View>
      <ZipForm submitLabel={t('zipPrompt.submit')} />
      <PositionButton earlierFailure={failure} />
    </ScreenContent>
  );
}

const useStyles = createStyles(colors => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  circle: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
}));
