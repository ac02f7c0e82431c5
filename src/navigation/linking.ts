import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import type { Adapters } from '../types/adapters';
import type { StackParameters } from '../types/routes';
import { curatorPaths } from './CuratorNavigator';

const PATH_PREFIX = 'app';

/** `lowtag://deals/1` and `{publicUrl}/app/deals/1` open the same screen. */
function addPathPrefix(path: string): string {
  return /^\/?app(\/|\?|$)/.test(path)
    ? path
    : `/${PATH_PREFIX}/${path.replace(/^\//, '')}`;
}

/** The sign-in forms pass `email` to each other. It must not reach the history or a log. */
function removeEmail(path: string): string {
  return path.replace(/([?&])email=[^&]*&?/, '$1').replace(/[?&]$/, '');
}

export function createLinking(
  { configuration, incomingLinks, notifications }: Adapters,
  isNavigatorReady: boolean,
): LinkingOptions<StackParameters> {
  return {
    prefixes: ['lowtag://', configuration.publicUrl],
    getInitialURL: async () =>
      (await notifications.getInitialUrl()) ?? incomingLinks.getInitialUrl(),
    subscribe(listener) {
      // React Navigation subscribes before its navigator mounts, and drops a link until then.
      if (!isNavigatorReady) {
        return undefined;
      }
      const unsubscribeLinks = incomingLinks.subscribe(listener);
      const unsubscribePresses = notifications.subscribeToPresses(listener);
      return () => {
        unsubscribeLinks();
        unsubscribePresses();
      };
    },
    getStateFromPath: (path, options) =>
      getStateFromPath(addPathPrefix(path), options),
    getPathFromState: (state, options) =>
      removeEmail(getPathFromState(state, options)),
    config: {
      path: PATH_PREFIX,
      // Puts the tabs under a linked screen, so that Back leads to the feed.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Feed: '',
            Search: 'search',
            Local: 'local',
            Coupons: 'coupons',
            Saved: 'saved',
          },
        },
        Account: 'account',
        Curator: curatorPaths,
        AccountDeletion: 'delete-account',
        Privacy: 'privacy',
        Login: 'sign-in',
        Registration: 'sign-up',
        PasswordReset: 'reset-password',
        PasswordChange: 'change-password',
        Notifications: 'notifications',
        Deal: 'deals/:dealId',
        Product: 'products/:productId',
        PriceMatch: 'products/:productId/price-match',
        Scanner: 'scan',
        List: 'lists/:listId',
        FindItem: 'lists/:listId/find',
      },
    },
  };
}
