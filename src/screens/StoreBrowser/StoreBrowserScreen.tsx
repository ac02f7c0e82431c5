import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { createStyles } from '../../libs/theme';
import type { StackScreenProps } from '../../types/routes';
import { BrowserHeader, CouponStrip } from './BrowserHeader';
import { useStoreBrowser, type PageFailure } from './useStoreBrowser';

const FAILURE_ICONS: Record<PageFailure, IconName> = {
  'load-failed': 'web-off',
  offline: 'cloud-off-outline',
  insecure: 'lock-open-alert-outline',
};

export function StoreBrowserScreen(props: StackScreenProps<'StoreBrowser'>) {
  const styles = useStyles();
  const { t } = useTranslation('store');
  const { storeBrowser } = useAdapters();
  const { failure, ...browser } = useStoreBrowser(props);
  const { couponCode } = props.route.params;
  return (
    <Screen>
      <BrowserHeader
        url={browser.url}
        progress={failure ? 1 : browser.progress}
        onClose={browser.closeBrowser}
      />
      {!!couponCode && <CouponStrip code={couponCode} />}
      {failure && (
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          title={t(`browser.failures.${failure}.title`)}
          message={t(`browser.failures.${failure}.message`)}
          action={{
            label: t(`browser.failures.${failure}.action`),
            onPress: browser.reloadPage,
          }}
        />
      )}
      {!failure && storeBrowser.kind === 'embedded' && (
        <storeBrowser.PageView {...browser.pageProps} style={styles.fill} />
      )}
      <ActionBar>
        <IconButton
          icon="chevron-left"
          size="lg"
          label={t('browser.previousPage')}
          disabled={!browser.canGoBack}
          onPress={browser.goBack}
        />
        <IconButton
          icon="refresh"
          label={t('browser.reload')}
          onPress={browser.reloadPage}
        />
        <View style={styles.fill} />
        <Button
          variant="text"
          icon="open-in-new"
          label={t('browser.openExternally')}
          onPress={browser.openExternally}
        />
      </ActionBar>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
