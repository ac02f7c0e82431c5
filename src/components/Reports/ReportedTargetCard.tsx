import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  dismissReports,
  expireCoupon,
  expireDeal,
  type ReportedTarget,
} from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useToast } from '../../libs/hooks/useToast';
import { createStyles, radii, spacing } from '../../libs/theme';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { formatTimeAgo } from '../../libs/utils/time';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ReportTarget } from './useReport';

function useResolution({ type, id }: ReportTarget) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn(action: 'dismiss' | 'expire'): Promise<unknown> {
      if (action === 'dismiss') {
        return dismissReports({ client, path: { target_id: id } });
      }
      return type === 'deal'
        ? expireDeal({ client, path: { deal_id: id } })
        : expireCoupon({ client, path: { coupon_id: id } });
    },
    // An expiry changes the feed, the coupons, prices and the curator's own lists.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}

interface ReportedTargetCardProps {
  target: ReportedTarget;
  onOpen: (target: ReportTarget) => void;
}

export function ReportedTargetCard({
  target,
  onOpen,
}: ReportedTargetCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('insights', { keyPrefix: 'reports.queue' });
  const { t: translateCommon } = useTranslation();
  const { mutate, isPending, variables: action } = useResolution(target);
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, code } = target;
  const source = joinDetails(
    t(`types.${target.type}`),
    target.store_name,
    formatTimeAgo(translateCommon, target.reported_at, useNow()),
  );
  const complaints = joinDetails(
    target.ended_count > 0 && t('ended', { count: target.ended_count }),
    target.failed_count > 0 &&
      t('codeFailed', { code: code ?? '', count: target.failed_count }),
  );
  const successes =
    target.worked_count > 0 && t('codeWorked', { count: target.worked_count });
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={joinLabel(title, source, complaints, successes)}
        onPress={() => onOpen(target)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Text variant="footnote" color="textMuted">
            {source}
          </Text>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" weight="semibold" color="danger">
            {complaints}
          </Text>
          {successes && (
            <Text variant="footnote" color="textMuted">
              {successes}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('dismiss')}
          aria-label={t('dismissLabel', { title })}
          isLoading={isPending && action === 'dismiss'}
          onPress={() => mutate('dismiss')}
        />
        <Button
          variant="text"
          label={t('expire')}
          aria-label={t('expireLabel', { title })}
          isLoading={isPending && action === 'expire'}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('expireTitle', { title })}
        message={t('expireMessage')}
        confirmLabel={t('expire')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          mutate('expire');
        }}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
}));
