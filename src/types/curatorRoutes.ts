import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const CURATOR_SECTIONS = [
  'deals',
  'review',
  'sources',
  'coupons',
  'products',
  'stores',
] as const;

export type CuratorSection = (typeof CURATOR_SECTIONS)[number];

/** A form without an id creates a record. */
export type CuratorParameters = {
  CuratorHome: { section?: CuratorSection } | undefined;
  DealForm: { dealId?: string } | undefined;
  CouponForm: { couponId?: string } | undefined;
  StoreForm: { storeId?: string } | undefined;
  /** `shouldOpenOffers` continues to the new product's offers instead of going back. */
  ProductForm: { productId?: string; shouldOpenOffers?: boolean } | undefined;
  Offers: { productId: string };
  OfferForm: { productId: string; offerId?: string };
  Source: { sourceId: string };
  SourceForm: { sourceId?: string } | undefined;
  RunReport: { runId: string };
};

export type CuratorScreenProps<Name extends keyof CuratorParameters> =
  NativeStackScreenProps<CuratorParameters, Name>;
