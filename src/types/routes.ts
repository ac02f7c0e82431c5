import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SearchCriteria } from '../libs/utils/searchCriteria';
import type { CuratorParameters } from './curatorRoutes';

export type TabParameters = {
  Feed: undefined;
  /** `shouldFocus` opens the keyboard once; the screen then clears it. */
  Search: (SearchCriteria & { shouldFocus?: boolean }) | undefined;
  Local: undefined;
  Coupons: undefined;
  Saved: { segment?: string } | undefined;
};

/** The action that sent a guest to sign in. */
export type LoginReason = 'savedSearch' | 'alert' | 'report';

type LoginParameters = { reason?: LoginReason; email?: string } | undefined;

export type StackParameters = {
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  Account: undefined;
  Curator: NavigatorScreenParams<CuratorParameters> | undefined;
  AccountDeletion: undefined;
  Privacy: undefined;
  Login: LoginParameters;
  Registration: LoginParameters;
  PasswordReset: { email: string } | undefined;
  PasswordChange: undefined;
  Notifications: undefined;
  Deal: { dealId: string; notificationId?: string };
  /** `from: 'scan'` adds the shelf price check. */
  Product: {
    productId: string;
    notificationId?: string;
    notifiedPriceCents?: string;
    from?: 'scan';
  };
  PriceMatch: { productId: string };
  /** With `listId`, it opens in "Add to list" mode. */
  Scanner: { listId?: string } | undefined;
  /** It has no link path, so that no incoming link can choose `url`. */
  StoreBrowser: { url: string; couponCode: string | null };
  List: { listId: string };
  FindItem: { listId: string; query?: string };
};

export type StackScreenProps<Name extends keyof StackParameters> =
  NativeStackScreenProps<StackParameters, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends StackParameters {}
  }
}
