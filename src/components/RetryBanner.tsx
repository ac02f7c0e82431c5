import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';

interface RetryBannerProps {
  title: string;
  onRetry: () => void;
}

/** The error state of a section that loads apart from its screen. */
export function RetryBanner({ title, onRetry }: RetryBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="alert-circle-outline"
      title={title}
      trailing={
        <Button
          variant="text"
          label={t('actions.retry')}
          onPress={() => onRetry()}
        />
      }
    />
  );
}
