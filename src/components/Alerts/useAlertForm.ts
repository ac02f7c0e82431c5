import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '../../api';
import {
  useAlert,
  useAlertActions,
  useConfirmPushSaved,
} from '../../libs/hooks/useAlerts';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useEditErrorMessage } from '../../libs/hooks/useEditError';
import { useEmailAlerts } from '../../libs/hooks/useEmailAlerts';
import { useSyncState } from '../../libs/hooks/useSync';
import { useToast } from '../../libs/hooks/useToast';
import { getAlertState, WATCH_DURATION_MS } from '../../libs/utils/alerts';
import { formatPriceInput } from '../../libs/utils/money';
import { formatDate } from '../../libs/utils/time';
import { selectIsAlertLimitReached } from '../../stores/alerts.actions';
import {
  createAlertSchema,
  getAlertValues,
  getNewAlertValues,
  getNewWatchValues,
} from './alertFields';
import { useAlertPreview } from './useAlertPreview';

export interface AlertFormOptions {
  product: ProductSummary;
  /** Starts a watch after buying instead of creating or editing the product's alert. */
  isNewWatch?: boolean;
  onClose: () => void;
}

export type AlertForm = ReturnType<typeof useAlertForm>;

/** Submitting validates, confirms a replacement, gets the consent to email, and then saves. */
export function useAlertForm({
  product,
  isNewWatch = false,
  onClose,
}: AlertFormOptions) {
  const { t } = useTranslation(['common', 'alerts']);
  const { clock } = useAdapters();
  const { saveAlert } = useAlertActions();
  const confirmPushSaved = useConfirmPushSaved();
  const getErrorMessage = useEditErrorMessage();
  const showToast = useToast();
  const [dialog, setDialog] = useState<'discard' | 'replace' | null>(null);
  const [openedAt] = useState(clock.now);

  // The state at opening, so that the sheet does not change while its save completes.
  const storedAlert = useAlert(product.id);
  const [alert] = useState(
    storedAlert && getAlertState(storedAlert, openedAt) !== 'ended'
      ? storedAlert
      : undefined,
  );
  const editedAlert = isNewWatch ? undefined : alert;
  const replacedAlert = isNewWatch ? alert : undefined;
  const watchEndsAt =
    editedAlert?.ends_at ??
    new Date(openedAt + WATCH_DURATION_MS).toISOString();

  const getNewValues = isNewWatch ? getNewWatchValues : getNewAlertValues;
  const form = useForm({
    resolver: zodResolver(createAlertSchema(t, watchEndsAt)),
    defaultValues: editedAlert
      ? getAlertValues(editedAlert)
      : getNewValues(product),
  });
  const values = form.watch();
  const { isDirty, isSubmitting, errors } = form.formState;

  const saveForm = form.handleSubmit(async settings => {
    try {
      await saveAlert(product, settings);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    onClose();
    const message = settings.ends_at
      ? t('alerts:watch.saved', { date: formatDate(watchEndsAt, openedAt) })
      : t('alerts:form.saved');
    if (settings.channel === 'email') {
      showToast({ message });
    } else {
      await confirmPushSaved(message);
    }
  });

  const email = useEmailAlerts(saveForm);
  const needsConsent = values.channel !== 'push' && !email.isEnabled;
  const saveWithConsent = () => {
    setDialog(null);
    return needsConsent ? email.enableEmailAlerts() : saveForm();
  };

  const preview = useAlertPreview(product.id, values);
  const isLimitReached = useSyncState(({ partitions }) =>
    selectIsAlertLimitReached(partitions, product.id, openedAt),
  );
  const refusal =
    (isLimitReached && t('alerts:errors.alert_limit_reached')) ||
    (preview.data?.alerts_supported === false &&
      !alert &&
      t('alerts:errors.alerts_not_supported'));

  return {
    control: form.control,
    setPrice: (cents: number) =>
      form.setValue('price', formatPriceInput(cents), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    values,
    preview,
    watchEndsAt,
    replacedAlert,
    isEditing: editedAlert !== undefined,
    needsConsent,
    emailConfirmation: email.confirmation,
    canSubmit: !refusal,
    isSubmitting: isSubmitting || email.isSendingCode,
    formError: refusal || errors.root?.message,
    submitForm: form.handleSubmit(() =>
      replacedAlert ? setDialog('replace') : saveWithConsent(),
    ),
    dialog,
    confirmReplacement: saveWithConsent,
    closeDialog: () => setDialog(null),
    requestClose: () => (isDirty ? setDialog('discard') : onClose()),
  };
}
