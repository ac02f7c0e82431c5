import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/types/adapters';
import { closeCamera, hasErrorName, openCamera } from './camera';
import { location } from './location.adapter';

const STATUS_BY_STATE = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'requestable',
  default: 'requestable',
} satisfies Record<PermissionState | NotificationPermission, PermissionStatus>;

/** Browsers prompt on first use, so each request uses the feature once. */
const PROMPTS: Record<PermissionName, () => Promise<PermissionStatus>> = {
  async camera() {
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch (error) {
      if (hasErrorName(error, 'NotAllowedError')) {
        return 'blocked';
      }
      if (hasErrorName(error, 'NotFoundError')) {
        return 'unavailable';
      }
      throw error;
    }
  },
  async location() {
    const { status } = await location.getCurrentPosition();
    return status === 'denied' ? 'blocked' : 'granted';
  },
  notifications: async () =>
    STATUS_BY_STATE[await Notification.requestPermission()],
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    // Safari on iOS defines `Notification` only for a site on the home screen.
    return 'Notification' in window
      ? STATUS_BY_STATE[Notification.permission]
      : 'unavailable';
  }
  const { state } = await navigator.permissions.query({
    name: name === 'location' ? 'geolocation' : name,
  });
  return STATUS_BY_STATE[state];
}

export const permissions: Permissions = {
  getStatus,
  async requestPermission(name) {
    const status = await getStatus(name);
    return status === 'requestable' ? PROMPTS[name]() : status;
  },
};
