import path from 'node:path';
import sharp from 'sharp';

const TILE_WIDTH = 390;
const LABEL_HEIGHT = 28;
const GAP = 12;
const COLUMN_COUNT = 4;
const BACKGROUND = '#c8c8c8';

async function createTile(imagePath: string): Promise<Buffer> {
  const label = await sharp({
    text: {
      text: path.basename(imagePath, '.png'),
      font: 'sans 15',
      rgba: true,
      width: TILE_WIDTH,
    },
  })
    .png()
    .toBuffer();
  return sharp(imagePath)
    .resize(TILE_WIDTH)
    .extend({ top: LABEL_HEIGHT, background: BACKGROUND })
    .composite([{ input: label, left: 0, top: GAP / 2 }])
    .toBuffer();
}

/** Writes the images at `imagePaths` (at least two) to one PNG, as a labelled grid. */
export async function writeContactSheet(
  imagePaths: string[],
  outputPath: string,
): Promise<void> {
  const tiles = await Promise.all(imagePaths.map(createTile));
  await sharp(tiles, {
    join: {
      across: Math.min(COLUMN_COUNT, tiles.length),
      shim: GAP,
      background: BACKGROUND,
    },
  }).toFile(outputPath);
}
