import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types/adapters';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google host. The app's own requests
  // already show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as online, so that requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
