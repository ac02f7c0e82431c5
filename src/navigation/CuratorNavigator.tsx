import type { PathConfig } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReducedMotion } from '../libs/hooks/useDevice';
import { CouponFormScreen } from '../screens/Curator/Coupons/CouponFormScreen';
import { CuratorHomeScreen } from '../screens/Curator/CuratorHomeScreen';
import { DealFormScreen } from '../screens/Curator/Deals/DealFormScreen';
import { OfferFormScreen } from '../screens/Curator/Products/OfferFormScreen';
import { OffersScreen } from '../screens/Curator/Products/OffersScreen';
import { ProductFormScreen } from '../screens/Curator/Products/ProductFormScreen';
import { RunReportScreen } from '../screens/Curator/Sources/RunReportScreen';
import { SourceFormScreen } from '../screens/Curator/Sources/SourceFormScreen';
import { SourceScreen } from '../screens/Curator/Sources/SourceScreen';
import { StoreFormScreen } from '../screens/Curator/Stores/StoreFormScreen';
import type { CuratorParameters } from '../types/curatorRoutes';

const Stack = createNativeStackNavigator<CuratorParameters>();

export const curatorPaths = {
  path: 'curator',
  initialRouteName: 'CuratorHome',
  screens: {
    CuratorHome: '',
    DealForm: 'deal-form/:dealId?',
    CouponForm: 'coupon-form/:couponId?',
    StoreForm: 'store-form/:storeId?',
    ProductForm: 'product-form/:productId?',
    Offers: 'products/:productId',
    OfferForm: 'products/:productId/offer-form/:offerId?',
    Source: 'sources/:sourceId',
    SourceForm: 'source-form/:sourceId?',
    RunReport: 'runs/:runId',
  },
} satisfies PathConfig<CuratorParameters>;

export function CuratorNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="CuratorHome" component={CuratorHomeScreen} />
      <Stack.Screen name="DealForm" component={DealFormScreen} />
      <Stack.Screen name="CouponForm" component={CouponFormScreen} />
      <Stack.Screen name="StoreForm" component={StoreFormScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen name="OfferForm" component={OfferFormScreen} />
      <Stack.Screen name="Source" component={SourceScreen} />
      <Stack.Screen name="SourceForm" component={SourceFormScreen} />
      <Stack.Screen name="RunReport" component={RunReportScreen} />
    </Stack.Navigator>
  );
}
