import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../libs/hooks/useDependencies';
import { useIsAppActive } from '../../libs/hooks/useDevice';
import type { CameraViewProps, PermissionStatus } from '../../types/adapters';

export type CameraProblem = 'denied' | 'no-camera' | 'error';
type CameraStatus = 'pending' | 'granted' | CameraProblem;

const STATUS_BY_PERMISSION: Record<PermissionStatus, CameraStatus> = {
  granted: 'granted',
  requestable: 'denied',
  blocked: 'denied',
  unavailable: 'no-camera',
};

interface Camera {
  problem: CameraProblem | null;
  /** Null while the preview must not be mounted. */
  viewProps: Omit<CameraViewProps, 'onCodesScanned'> | null;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  restartCamera: () => void;
}

/** Asks for the permission on mount, and runs the camera only while the screen is visible. */
export function useCamera(): Camera {
  const { permissions } = useAdapters();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [status, setStatus] = useState<CameraStatus>('pending');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (status === 'pending') {
      permissions.requestPermission('camera').then(
        permission => setStatus(STATUS_BY_PERMISSION[permission]),
        () => setStatus('error'),
      );
    }
  }, [permissions, status]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (isActive && status === 'denied') {
      permissions.getStatus('camera').then(
        permission => setStatus(STATUS_BY_PERMISSION[permission]),
        () => setStatus('error'),
      );
    }
  }, [isActive, permissions, status]);

  const isGranted = status === 'granted';
  return {
    problem: isGranted || status === 'pending' ? null : status,
    viewProps: isGranted
      ? {
          isActive,
          isTorchOn,
          onReady: capabilities => setHasTorch(capabilities.hasTorch),
          onUnavailable: setStatus,
        }
      : null,
    hasTorch: isGranted && hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setStatus('pending'),
  };
}
