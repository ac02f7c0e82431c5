import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePositionRequest } from '../../libs/hooks/useArea';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { createStyles, spacing } from '../../libs/theme';
import { Button } from '../Button';
import { Text } from '../Text';

/** "Use my location", with the cause of a failure and, after a refusal, a link to the settings. */
export function PositionButton({ onFound }: { onFound?: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  const { openSettings } = useAdapters().externalApps;
  const { requestPosition, isLocating, failure } = usePositionRequest(onFound);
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
        {t(`position.${failure ?? 'privacy'}`)}
      </Text>
      {failure === 'denied' && openSettings && (
        <Button
          variant="text"
          label={t('position.settings')}
          onPress={() => openSettings()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { gap: spacing.sm },
}));
