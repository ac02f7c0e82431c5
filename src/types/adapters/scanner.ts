import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** iOS reports UPC-A as `ean-13` with a leading zero. */
export type CodeFormat = 'upc-a' | 'upc-e' | 'ean-8' | 'ean-13' | 'qr';

export interface ScannedCode {
  value: string;
  format: CodeFormat;
}

export interface CameraViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds a code, so values repeat. */
  onCodesScanned(codes: ScannedCode[]): void;
  onReady(capabilities: { hasTorch: boolean }): void;
  onUnavailable(reason: 'no-camera' | 'error'): void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  /** The bare camera preview. Mount it once the permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
