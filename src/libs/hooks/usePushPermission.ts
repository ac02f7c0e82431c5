import { useEffect, useState } from 'react';

import { useAdapters } from './useDependencies';
import { useIsAppActive } from './useDevice';
import type { PermissionStatus } from '../../types/adapters';

/** `status` is null until it is known, and is read again on return from the system settings. */
export function usePushPermission() {
  const { permissions } = useAdapters();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  // Android's `getStatus` reports a blocked permission as requestable.
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (isAppActive) {
      permissions.getStatus('notifications').then(setStatus);
    }
  }, [isAppActive, permissions]);

  return {
    status: wasRefused && status === 'requestable' ? 'blocked' : status,
    async requestPermission() {
      const result = await permissions.requestPermission('notifications');
      setWasRefused(result !== 'granted');
      setStatus(result);
    },
  };
}
