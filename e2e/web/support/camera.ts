import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const CAMERA_VIDEO_PATH = path.resolve('.cache/camera.mjpeg');

/** The modules of UPC-A 012345678905, the demo's speaker, with its guard patterns. */
const MODULES = [
  '101 0001101 0011001 0010011 0111101 0100011 0110001',
  '01010 1010000 1000100 1001000 1110100 1110010 1001110 101',
]
  .join('')
  .replaceAll(' ', '');

/** Writes a one-frame video of a tilted, slightly blurred label for Chromium's fake camera. */
export async function writeCameraVideo(): Promise<void> {
  const bars = [...MODULES].map((bit, index) =>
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
  await mkdir(path.dirname(CAMERA_VIDEO_PATH), { recursive: true });
  await sharp(Buffer.from(svg)).blur(1).jpeg().toFile(CAMERA_VIDEO_PATH);
}
