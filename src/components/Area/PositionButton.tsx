import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePositionRequest,
  type PositionFailure,
} from '../../libs/hooks/useArea';
import { useOpenSettings } from '../../libs/hooks/useOpenSettings';
import { createStyles, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { Text } from '../Text';

interface PositionButtonProps {
  /** Why the position is missing, before the button is pressed. */
  earlierFailure?: PositionFailure;
  onFound?: () => void;
}

/** "Use my location", with the cause of a failure and, after a refusal, a link to the settings. */
export function PositionButton({
  earlierFailure,
  onFound,
}: PositionButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation(['local', 'common']);
  const openSettings = useOpenSettings();
  const { requestPosition, isLocating, failure } = usePositionRequest(onFound);
  const lastFailure = failure ?? earlierFailure;
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('position.request')}
        isLoading={isLocating}
        onPress={requestPosition}
      />
      <Text
        aria-live="polite"
        variant="footnote"
        color={failure ? 'danger' : 'textMuted'}
        align="center"
      >
        {t(`position.${lastFailure ?? 'privacy'}`)}
      </Text>
      {lastFailure === 'denied' && openSettings && (
        <Button
          variant="text"
          label={t('common:actions.openSettings')}
          onPress={openSettings}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { gap: spacing.sm },
}));
