import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  type PermissionStatus as NativeStatus,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '../types/adapters';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      };

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const permissions: Permissions = {
  async getStatus(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(NATIVE_PERMISSIONS[name]);
    return STATUSES[status];
  },

  async requestPermission(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[name]);
    return STATUSES[status];
  },
};
