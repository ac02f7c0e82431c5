import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../libs/theme';
import type { NextPageStatus } from '../libs/utils/listState';
import { Button } from './Button';
import { Text } from './Text';

interface ListFooterProps {
  status: NextPageStatus;
  /** Shown while the next page loads. */
  skeleton: ReactElement;
  endMessage: string;
  onRetry: () => void;
}

export function ListFooter({
  status,
  skeleton,
  endMessage,
  onRetry,
}: ListFooterProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (status === 'pending') {
    return skeleton;
  }
  return (
    <View style={styles.footer}>
      <Text variant="footnote" color="textMuted" align="center">
        {status === 'failed' ? t('states.nextPageFailed') : endMessage}
      </Text>
      {status === 'failed' && (
        <Button variant="text" label={t('actions.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: { alignItems: 'center', padding: spacing.xxl },
}));
