/** Opens the rear camera, or else any. The first call shows the permission prompt. */
export function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
}

export function closeCamera(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}
