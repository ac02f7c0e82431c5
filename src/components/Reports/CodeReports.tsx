import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDealCodeStatus, type CodeStatus } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { formatTimeAgo } from '../../libs/utils/time';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useReport, type ReportTarget } from './useReport';

const ANSWERS = [
  { kind: 'code_worked', icon: 'thumb-up-outline' },
  { kind: 'code_failed', icon: 'thumb-down-outline' },
] as const;

interface CouponCodeReportsProps {
  coupon: CodeStatus & { id: string; code: string | null };
}

export function CouponCodeReports({ coupon }: CouponCodeReportsProps) {
  return coupon.code ? (
    <CodeReports
      target={{ type: 'coupon', id: coupon.id }}
      code={coupon.code}
      status={coupon}
    />
  ) : null;
}

interface DealCodeReportsProps {
  dealId: string;
  code: string;
}

export function DealCodeReports({ dealId, code }: DealCodeReportsProps) {
  const client = useApiClient();
  const { data: status } = useQuery({
    queryKey: ['reports', 'codeStatus', dealId, code],
    queryFn: async ({ signal }) =>
      (await getDealCodeStatus({ client, signal, path: { deal_id: dealId } }))
        .data,
  });
  return (
    <CodeReports
      target={{ type: 'deal', id: dealId }}
      code={code}
      status={status}
    />
  );
}

interface CodeReportsProps {
  target: ReportTarget;
  code: string;
  status: CodeStatus | undefined;
}

function CodeReports({ target, code, status }: CodeReportsProps) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const { t: translateCommon } = useTranslation();
  const now = useNow();
  const { ownKind, sendReport } = useReport(target, code);
  const ownAnswer = ANSWERS.find(({ kind }) => kind === ownKind);
  const hasReports = Boolean(status?.worked_at || status?.failure_count);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {!!status?.worked_at && (
          <Text variant="footnote" weight="semibold" color="success">
            {t('reports.worked', {
              time: formatTimeAgo(translateCommon, status.worked_at, now),
            })}
          </Text>
        )}
        {!!status?.failure_count && (
          <Text variant="footnote" weight="semibold" color="danger">
            {t('reports.failures', { count: status.failure_count })}
          </Text>
        )}
        {(ownAnswer || !hasReports) && (
          <Text variant="footnote" color="textMuted">
            {ownAnswer
              ? t(`reports.ownAnswers.${ownAnswer.kind}`)
              : t('reports.question')}
          </Text>
        )}
      </View>
      {!ownAnswer &&
        ANSWERS.map(({ kind, icon }) => (
          <IconButton
            key={kind}
            icon={icon}
            size="sm"
            color="textMuted"
            label={t(`reports.answers.${kind}`, { code })}
            onPress={() => sendReport(kind)}
          />
        ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
