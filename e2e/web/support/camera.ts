import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const CAMERA_VIDEO_PATH = path.resolve('.cache/camera.mjpeg');

/** UPC-A 012345678905, the demo's speaker. */
const SPEAKER_MODULES =
  '101 0001101 0011001 0010011 0111101 0100011 0110001 01010 1010000 1000100 1001000 1110100 1110010 1001110 101';

/** Renders a tilted, slightly blurred label. In `modules`, 1 is a bar and spaces are ignored. */
function renderLabel(modules: string) {
  const bars = [...modules.replaceAll(' ', '')].map((bit, index) =>
    bit === '1'
      ? `<rect x="${130 + index * 4}" y="150" width="4" height="180"/>`
      : '',
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="tan"/>
    <g transform="rotate(4 320 240)" shape-rendering="crispEdges">
      <rect x="80" y="120" width="480" height="240" fill="white"/>${bars.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(1).jpeg();
}

/** Writes a one-frame video of the speaker's label for Chromium's fake camera. */
export async function writeCameraVideo(): Promise<void> {
  await mkdir(path.dirname(CAMERA_VIDEO_PATH), { recursive: true });
  await renderLabel(SPEAKER_MODULES).toFile(CAMERA_VIDEO_PATH);
}

/** Shows another label to `page`, since Chromium takes its camera's video at launch. */
export async function replaceCameraLabel(
  page: Page,
  modules: string,
): Promise<void> {
  const jpeg = await renderLabel(modules).toBuffer();
  await page.addInitScript(base64 => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      const stream = canvas.captureStream();
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
      return stream;
    };
  }, jpeg.toString('base64'));
}
