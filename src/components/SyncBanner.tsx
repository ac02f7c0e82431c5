import { useTranslation } from 'react-i18next';

import { useSyncState } from '../libs/hooks/useSync';
import { createStyles } from '../libs/theme';
import { OutdatedBanner } from './OutdatedBanner';
import { Text } from './Text';

/** `OutdatedBanner` for synced records. It also counts the queued edits. */
export function SyncBanner({
  hasRefreshFailed = false,
}: {
  hasRefreshFailed?: boolean;
}) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const hasSyncFailed = useSyncState(state => state.hasFailed);
  const count = useSyncState(state => state.pendingEditCount);
  const hasLoaded = useSyncState(state => state.hasLoaded);
  if (!hasLoaded && count === 0) {
    return null;
  }
  return (
    <OutdatedBanner
      hasRefreshFailed={hasRefreshFailed || hasSyncFailed}
      trailing={
        count > 0 && (
          <Text
            variant="footnote"
            color="accentText"
            align="right"
            style={styles.count}
          >
            {t('pendingEdits', { count })}
          </Text>
        )
      }
    />
  );
}

const useStyles = createStyles(() => ({ count: { maxWidth: '42%' } }));
