import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  listOwnReports,
  reportCoupon,
  reportDeal,
  type ReportedTarget,
  type ReportKind,
} from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useRequireAccount } from '../../libs/hooks/useRequireAccount';
import { useUser } from '../../libs/hooks/useSession';
import { useToast } from '../../libs/hooks/useToast';

export type ReportTarget = Pick<ReportedTarget, 'type' | 'id'>;

interface Report {
  /** The user's answer, also while it is being sent. */
  ownKind: ReportKind | undefined;
  /** A guest signs in first. */
  sendReport: (kind: ReportKind) => void;
}

/** The user's one report about `code`, or without a code about the end of `target`. */
export function useReport(target: ReportTarget, code = ''): Report {
  const { t } = useTranslation('insights');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const requireAccount = useRequireAccount();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const { data: ownReports } = useQuery({
    queryKey: ['reports', 'own', userId],
    queryFn: async ({ signal }) =>
      (await listOwnReports({ client, signal })).data.items,
    enabled: userId !== undefined,
  });
  const { mutate, isPending, variables } = useMutation({
    // A recycled list row gets another target, which must not inherit the pending answer.
    mutationKey: ['report', target.id],
    mutationFn: (kind: ReportKind) =>
      target.type === 'deal'
        ? reportDeal({ client, path: { deal_id: target.id }, body: { kind } })
        : reportCoupon({
            client,
            path: { coupon_id: target.id },
            body: { kind },
          }),
    onSuccess() {
      showToast({ message: t('reports.thanks') });
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey.includes('coupons'),
      });
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'] }),
  });

  const ownReport = ownReports?.find(
    report => report.target_id === target.id && report.code === code,
  );
  return {
    ownKind: ownReport?.kind ?? (isPending ? variables : undefined),
    sendReport: kind => requireAccount(() => mutate(kind), 'report'),
  };
}
