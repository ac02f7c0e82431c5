import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../libs/hooks/useDependencies';
import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { useSyncState } from '../libs/hooks/useSync';
import { createStyles, radii, shadows, sizes, spacing } from '../libs/theme';
import { joinLabel } from '../libs/utils/text';
import { ValidationError } from '../services/http.service';
import type { SyncNotice } from '../services/sync/notices';
import type { Preferences } from '../stores/preferences.actions';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

const MAX_LABEL_LENGTH = 40;
const PREFERENCE_TITLE_KEYS = {
  home_zip: 'zip.title',
  preferred_categories: 'categories.title',
  preferred_stores: 'stores.title',
  email_alerts: 'email.title',
} as const satisfies Record<keyof Preferences, string>;

/** A product's whole title would make the notice cover the screen. */
function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`
    : label;
}

/** The label of a preference's edit is its key, which users never see. */
function useNoticeLabel(notice: SyncNotice | undefined): string | undefined {
  const { t } = useTranslation('account');
  return notice?.kind === 'preferences'
    ? t(PREFERENCE_TITLE_KEYS[notice.label as keyof Preferences])
    : notice && truncateLabel(notice.label);
}

/** Reports dropped edits and unmerged guest lists above any screen, one at a time. */
export function SyncNotices() {
  const { t } = useTranslation('lists');
  const getErrorMessage = useErrorMessage();
  const notice = useSyncState(state => state.notices.at(0));
  const label = useNoticeLabel(notice);
  const { dismissNotice } = useStores().syncService;
  const unmergedCount = useSyncState(state => state.unmergedListCount);
  const [isUnmergedDismissed, setIsUnmergedDismissed] = useState(false);
  if (unmergedCount === 0 && isUnmergedDismissed) {
    setIsUnmergedDismissed(false);
  }

  if (notice) {
    const { id, code } = notice;
    return (
      <Notice
        key={id}
        title={
          label ? t('notices.dropped', { label }) : t('notices.droppedUnnamed')
        }
        message={getErrorMessage(
          new ValidationError(code, `Edit ${id} was dropped`),
        )}
        onDismiss={() => dismissNotice(id)}
      />
    );
  }
  if (unmergedCount > 0 && !isUnmergedDismissed) {
    return (
      <Notice
        title={t('notices.unmerged', { count: unmergedCount })}
        message={t('notices.unmergedMessage')}
        onDismiss={() => setIsUnmergedDismissed(true)}
      />
    );
  }
  return null;
}

interface NoticeProps {
  title: string;
  message: string;
  onDismiss: () => void;
}

function Notice({ title, message, onDismiss }: NoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  // The header stays reachable.
  const top = useSafeAreaInsets().top + sizes.header + spacing.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinLabel(title, message));
  }, [title, message]);

  return (
    <View style={[styles.host, { top }]}>
      <View style={styles.card}>
        <Banner
          icon="sync-alert"
          title={title}
          message={message}
          trailing={
            <IconButton
              icon="close"
              color="accentText"
              label={t('notices.dismiss')}
              onPress={onDismiss}
              style={styles.dismiss}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  host: {
    position: 'absolute',
    left: spacing.listGutter,
    right: spacing.listGutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
  dismiss: { marginHorizontal: -spacing.md },
}));
