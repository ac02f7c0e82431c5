import { useTranslation } from 'react-i18next';

import { useAdapters } from '../libs/hooks/useDependencies';
import { useToast } from '../libs/hooks/useToast';
import { IconButton } from './IconButton';

interface ShareButtonProps {
  collection: 'deals' | 'products';
  item: { id: string; title: string };
  isRaised?: boolean;
}

export function ShareButton({ collection, item, isRaised }: ShareButtonProps) {
  const { t } = useTranslation('store');
  const { configuration, sharing } = useAdapters();
  const showToast = useToast();

  async function shareItem() {
    const url = `${configuration.publicUrl}/app/${collection}/${item.id}`;
    try {
      if ((await sharing.shareLink({ title: item.title, url })) === 'copied') {
        showToast({ message: t('share.copied') });
      }
    } catch {
      showToast({ message: t('share.failed') });
    }
  }

  const isAndroid = configuration.platform === 'android';
  return (
    <IconButton
      icon={isAndroid ? 'share-variant-outline' : 'export-variant'}
      label={t('share.label')}
      isRaised={isRaised}
      onPress={shareItem}
    />
  );
}
