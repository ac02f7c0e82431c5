import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PageNavigation {
  url: string;
  canGoBack: boolean;
}

export interface PageViewHandle {
  goBack(): void;
  reload(): void;
}

export interface PageViewProps {
  /** The first page. Only HTTPS pages load. */
  url: string;
  ref?: Ref<PageViewHandle>;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  onNavigate(navigation: PageNavigation): void;
  /** `insecure`: a link or redirect led to a plain HTTP page. */
  onError(reason: 'load-failed' | 'insecure'): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a retailer's page inside the app, or hands it to a new tab. */
export type StoreBrowser =
  | { kind: 'embedded'; PageView: ComponentType<PageViewProps> }
  | { kind: 'external'; openPage(url: string): void };
