import { useTranslation } from 'react-i18next';

import {
  dismissReports,
  expireCoupon,
  expireDeal,
  type ReportedTarget,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { useNow } from '../../../libs/hooks/useDevice';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { ActionButton } from '../ActionButton';
import { useCuratorNavigation } from '../hooks';
import { ExpireButton } from '../lists/LiveRecordActions';
import { RecordIcon } from '../lists/RecordIcon';
import { RecordRow } from '../lists/RecordRow';

/** A live deal or coupon that shoppers have reported. */
export function ReportRow({ target }: { target: ReportedTarget }) {
  const { t: tCommon } = useTranslation();
  const { t } = useTranslation('curator', { keyPrefix: 'review.reports' });
  const navigation = useCuratorNavigation();
  const now = useNow();
  const { id, title, code } = target;
  const isDeal = target.type === 'deal';
  return (
    <RecordRow
      leading={
        <RecordIcon name={isDeal ? 'tag-outline' : 'ticket-percent-outline'} />
      }
      title={title}
      caption={joinDetails(
        t(`types.${target.type}`),
        target.store_name,
        formatTimeAgo(tCommon, target.reported_at, now),
      )}
      onPress={() =>
        isDeal
          ? navigation.navigate('DealForm', { dealId: id })
          : navigation.navigate('CouponForm', { couponId: id })
      }
      actions={
        <>
          <ActionButton
            icon="check"
            label={t('dismiss')}
            aria-label={t('dismissLabel', { title })}
            action={async client => {
              await dismissReports({ client, path: { target_id: id } });
              return t('dismissed');
            }}
          />
          <ExpireButton
            kind={isDeal ? 'deals' : 'coupons'}
            sendExpiry={client =>
              isDeal
                ? expireDeal({ client, path: { deal_id: id } })
                : expireCoupon({ client, path: { coupon_id: id } })
            }
          />
        </>
      }
    >
      {target.ended_count > 0 && (
        <Badge
          tone="danger"
          label={t('ended', { count: target.ended_count })}
        />
      )}
      {target.failed_count > 0 && (
        <Badge
          tone="danger"
          label={t('codeFailed', {
            code: code ?? '',
            count: target.failed_count,
          })}
        />
      )}
      {target.worked_count > 0 && (
        <Badge label={t('codeWorked', { count: target.worked_count })} />
      )}
    </RecordRow>
  );
}
