import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertRecord } from '../../api';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { useAlertActions } from '../../libs/hooks/useAlerts';
import { useNow } from '../../libs/hooks/useDevice';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useToast } from '../../libs/hooks/useToast';
import { createStyles } from '../../libs/theme';
import { getAlertState } from '../../libs/utils/alerts';

const BADGES = {
  active: { tone: 'accent', icon: 'bell-outline' },
  triggered: { tone: 'success', icon: 'bell-check' },
  paused: { tone: 'neutral', icon: 'pause' },
  ended: { tone: 'neutral', icon: 'calendar-check' },
} as const;

interface AlertControlsProps {
  alert: AlertRecord;
  title: string;
  onEdit: () => void;
}

/** An alert's state, with edit, pause and delete. */
export function AlertControls({ alert, title, onEdit }: AlertControlsProps) {
  const styles = useStyles();
  const { t } = useTranslation(['alerts', 'common']);
  const { setAlertPaused, deleteAlert, restoreAlert } = useAlertActions();
  const showToast = useToast();
  const showEditError = useEditErrorToast();
  const state = getAlertState(alert, useNow());
  const isPaused = state === 'paused';
  const undoAction = {
    label: t('common:actions.undo'),
    onPress: () => restoreAlert(alert).catch(showEditError),
  };

  return (
    <View style={styles.controls}>
      <View style={styles.state}>
        <Badge {...BADGES[state]} label={t(`states.${state}`)} />
      </View>
      <IconButton
        icon="pencil-outline"
        color="textMuted"
        label={t('list.edit', { title })}
        onPress={onEdit}
      />
      <IconButton
        icon={isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
        color="textMuted"
        label={t(isPaused ? 'list.resume' : 'list.pause', { title })}
        disabled={state === 'ended'}
        onPress={() =>
          setAlertPaused(alert.product_id, !isPaused).catch(showEditError)
        }
      />
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('list.delete', { title })}
        onPress={() =>
          deleteAlert(alert.product_id).then(
            () => showToast({ message: t('list.deleted'), action: undoAction }),
            showEditError,
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  state: { flex: 1, alignItems: 'flex-start' },
}));
