import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { createEmitter } from '../../src/libs/utils/emitter';
import type {
  CameraViewProps,
  CodeFormat,
  ScannedCode,
  Scanner,
} from '../../src/types/adapters';

export interface FakeScanner extends Scanner {
  /** Set it before the scanner opens. */
  hasCamera: boolean;
  isRunning: boolean;
  isTorchOn: boolean;
  /** Delivers one camera frame. A stopped camera delivers nothing. */
  emitFrame(value: string, format?: CodeFormat): void;
}

export function createFakeScanner(): FakeScanner {
  const frames = createEmitter<ScannedCode[]>();

  function CameraView(props: CameraViewProps) {
    const { isActive, isTorchOn, onCodesScanned, style } = props;

    const reportAvailability = useEffectEvent(() => {
      if (fake.hasCamera) {
        props.onReady({ hasTorch: true });
      } else {
        props.onUnavailable('no-camera');
      }
    });
    useEffect(() => reportAvailability(), []);

    useEffect(() => {
      if (!isActive || !fake.hasCamera) {
        return undefined;
      }
      Object.assign(fake, { isRunning: true, isTorchOn });
      const unsubscribe = frames.subscribe(onCodesScanned);
      return () => {
        Object.assign(fake, { isRunning: false, isTorchOn: false });
        unsubscribe();
      };
    }, [isActive, isTorchOn, onCodesScanned]);

    return <View style={[styles.preview, style]} testID="camera-preview" />;
  }

  const fake: FakeScanner = {
    CameraView,
    hasCamera: true,
    isRunning: false,
    isTorchOn: false,
    emitFrame: (value, format = 'ean-13') => frames.emit([{ value, format }]),
  };
  return fake;
}

const styles = StyleSheet.create({
  preview: { backgroundColor: '#3B3F45' },
});
