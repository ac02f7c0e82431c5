import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { LoginReason } from '../../types/routes';
import { useUser } from './useSession';
import { useSyncState } from './useSync';

/**
 * Returns a function that runs `action` for a signed-in user. A guest signs in first: `action`
 * runs on return to this screen, and is discarded if the guest returns without an account.
 *
 * The calling component must stay mounted meanwhile, so call the hook outside a sheet. `action` is
 * the closure from before the sign-in, so it must read account data from the stores.
 */
export function useRequireAccount(): (
  action: () => void,
  reason?: LoginReason,
) => void {
  const navigation = useNavigation();
  const isSignedIn = useUser() !== null;
  // Limits and duplicate checks need the account's records.
  const isSyncSettled = useSyncState(
    ({ hasLoaded, isMergePending, hasFailed }) =>
      (hasLoaded && !isMergePending) || hasFailed,
  );
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      if (!isSignedIn) {
        pendingAction.current = null;
      } else if (action && isSyncSettled) {
        pendingAction.current = null;
        action();
      }
    }, [isSignedIn, isSyncSettled]),
  );

  return (action, reason) => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('Login', { reason });
    }
  };
}
