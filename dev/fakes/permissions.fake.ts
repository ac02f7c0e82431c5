import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/types/adapters';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user answers when the system prompt appears. */
  promptResults: Record<PermissionName, PermissionStatus>;
  shownPrompts: PermissionName[];
}

export function createFakePermissions(): FakePermissions {
  const fake: FakePermissions = {
    statuses: {
      camera: 'requestable',
      location: 'requestable',
      notifications: 'requestable',
    },
    promptResults: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
    },
    shownPrompts: [],
    getStatus: async name => fake.statuses[name],
    async requestPermission(name) {
      if (fake.statuses[name] === 'requestable') {
        fake.shownPrompts.push(name);
        fake.statuses[name] = fake.promptResults[name];
      }
      return fake.statuses[name];
    },
  };
  return fake;
}
