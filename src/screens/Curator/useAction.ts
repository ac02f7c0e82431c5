import { useMutation } from '@tanstack/react-query';

import type { Client } from '../../api/client';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useToast } from '../../libs/hooks/useToast';
import { useRefreshCatalog } from './hooks';

/** Resolves to the message that confirms it, or to null if there is nothing to confirm. */
export type Action = (client: Client) => Promise<string | null>;

/** Runs a write outside a form, reports its result in a toast and reloads the catalog. */
export function useAction() {
  const client = useApiClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const refreshCatalog = useRefreshCatalog();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: Action) => action(client),
    onSuccess: message => message && showToast({ message }),
    onError: error => showToast({ message: getErrorMessage(error) }),
    onSettled: refreshCatalog,
  });
  return { runAction: mutate, isPending };
}
