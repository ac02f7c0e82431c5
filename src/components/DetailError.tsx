import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../services/http.service';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface DetailErrorProps {
  error: unknown;
  notFoundTitle: string;
  notFoundMessage: string;
  onRetry: () => void;
}

/** The failure of a screen that a link can open. An unknown id leads to the feed. */
export function DetailError({
  error,
  notFoundTitle,
  notFoundMessage,
  onRetry,
}: DetailErrorProps) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  if (!isNotFoundError(error)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  const openFeed = () =>
    navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  return (
    <EmptyState
      icon="tag-off-outline"
      title={notFoundTitle}
      message={notFoundMessage}
      action={{ label: t('browseDeals'), onPress: openFeed }}
    />
  );
}
