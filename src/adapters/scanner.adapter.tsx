import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { CameraViewProps, Scanner } from '../types/adapters';
import { useCodeOutput } from './code-output';

function DeviceCamera({
  device,
  ...props
}: CameraViewProps & { device: CameraDevice }) {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const reportError = () => props.onUnavailable('error');
  const output = useCodeOutput({
    onCodes(codes) {
      if (codes.length > 0) {
        props.onCodesScanned(codes);
      }
    },
    onError() {
      // A frame that is being analyzed can fail when the camera stops.
      if (props.isActive) {
        reportError();
      }
    },
  });

  // Setting a torch mode fails on a stopped camera and on one without a torch.
  const canSetTorch = device.hasTorch && isRunning && props.isActive;
  const torchMode = props.isTorchOn ? 'on' : 'off';
  // The `torchMode` prop reports its failures as camera errors, and Android
  // rejects a call that a later call or a stop cancels.
  useEffect(() => {
    if (canSetTorch) {
      camera.current?.controller
        ?.setTorchMode(torchMode)
        .catch(() => undefined);
    }
  }, [canSetTorch, torchMode]);

  return (
    <Camera
      ref={camera}
      device={device}
      enableNativeTapToFocusGesture
      // An iPhone Pro cannot focus up close, so a small barcode needs the zoom.
      enableNativeZoomGesture
      isActive={props.isActive}
      onError={reportError}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      orientationSource="interface"
      outputs={[output]}
      style={props.style}
    />
  );
}

function CameraView(props: CameraViewProps) {
  const [device, setDevice] = useState<CameraDevice>();

  const acceptDevice = useEffectEvent((backCamera?: CameraDevice) => {
    setDevice(backCamera);
    if (backCamera) {
      props.onReady({ hasTorch: backCamera.hasTorch });
    } else {
      props.onUnavailable('no-camera');
    }
  });
  const reportError = useEffectEvent(() => props.onUnavailable('error'));

  // The library's useCameraDevice cannot tell "still loading" from "no camera".
  useEffect(() => {
    getDefaultCameraDevice('back').then(acceptDevice, reportError);
  }, []);

  return device ? <DeviceCamera {...props} device={device} /> : null;
}

export const scanner: Scanner = { CameraView };
