import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import type {
  CameraViewProps,
  ScannedCode,
  Scanner,
} from '../../src/types/adapters';
import { closeCamera, hasErrorName, openCamera } from './camera';

const DECODE_INTERVAL_MS = 150;
const VIDEO_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** TypeScript's DOM types omit the Image Capture specification's `torch`. */
type TorchConstraints = MediaTrackConstraintSet & { torch: boolean };

interface ScanCallbacks {
  onStart(track: MediaStreamTrack | undefined): void;
  onCodes(codes: ScannedCode[]): void;
}

/** Shows the camera in `video` and decodes its frames until `signal` aborts. */
async function scanCodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  callbacks: ScanCallbacks,
) {
  // A separate chunk, which only a user who scans downloads.
  const { createFrameDecoder } = await import('./code-decoder');
  const decodeFrame = await createFrameDecoder(video);
  const stream = await openCamera();
  try {
    if (!signal.aborted) {
      video.srcObject = stream;
      callbacks.onStart(stream.getVideoTracks()[0]);
    }
    while (!signal.aborted) {
      if (!stream.active) {
        throw new Error('The camera stream has ended.');
      }
      const codes = await decodeFrame();
      if (codes.length > 0 && !signal.aborted) {
        callbacks.onCodes(codes);
      }
      await new Promise(resolve =>
        window.setTimeout(resolve, DECODE_INTERVAL_MS),
      );
    }
  } finally {
    closeCamera(stream);
  }
}

function CameraView({ isActive, isTorchOn, style, ...props }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();

  const reportStart = useEffectEvent((track: MediaStreamTrack | undefined) => {
    const capabilities = track?.getCapabilities() ?? {};
    const hasTorch = 'torch' in capabilities && Boolean(capabilities.torch);
    setTorchTrack(hasTorch ? track : undefined);
    props.onReady({ hasTorch });
  });
  const reportCodes = useEffectEvent(props.onCodesScanned);
  const reportError = useEffectEvent((error: unknown) =>
    props.onUnavailable(
      hasErrorName(error, 'NotFoundError') ? 'no-camera' : 'error',
    ),
  );

  useEffect(() => {
    if (!isActive || !videoRef.current) {
      return undefined;
    }
    const controller = new AbortController();
    scanCodes(videoRef.current, controller.signal, {
      onStart: track => reportStart(track),
      onCodes: codes => reportCodes(codes),
    }).catch(error => !controller.signal.aborted && reportError(error));
    return () => controller.abort();
  }, [isActive]);

  useEffect(() => {
    const constraints: TorchConstraints = { torch: isTorchOn };
    torchTrack
      ?.applyConstraints({ advanced: [constraints] })
      .catch(error =>
        console.warn('Switching the torch failed.', String(error)),
      );
  }, [isTorchOn, torchTrack]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={VIDEO_STYLE}
      />
    </View>
  );
}

export const scanner: Scanner = { CameraView };
