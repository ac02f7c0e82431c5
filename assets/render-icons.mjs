// Renders the launcher and notification icons of both platforms from logo.svg.
// Run it with `npm run generate:icons`: paths are relative to the repository.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = 'assets/logo.svg';
const IOS_ICON_SET = 'ios/Lowtag/Images.xcassets/AppIcon.appiconset';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const BACKGROUND = '#1A1A1A';
const TRANSPARENT = '#00000000';

/** `logoRatio` is the logo's share of the icon's width. */
async function renderIcon(outputPath, { size, logoRatio, background }) {
  const margin = Math.round((size * (1 - logoRatio)) / 2);
  const icon = sharp(LOGO_PATH)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background,
    });
  if (background !== TRANSPARENT) {
    // The App Store rejects an icon that has an alpha channel.
    icon.flatten({ background });
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(outputPath);
}

await renderIcon(`${IOS_ICON_SET}/icon.png`, {
  size: 1024,
  logoRatio: 0.66,
  background: BACKGROUND,
});

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  await renderIcon(`${mipmap}/ic_launcher.png`, {
    size: 48 * scale,
    logoRatio: 0.66,
    background: BACKGROUND,
  });
  // Launchers mask the 108 dp layer down to its central 66 dp circle.
  await renderIcon(`${mipmap}/ic_launcher_foreground.png`, {
    size: 108 * scale,
    logoRatio: 0.43,
    background: TRANSPARENT,
  });
  await renderIcon(`${drawable}/ic_notification.png`, {
    size: 24 * scale,
    logoRatio: 0.92,
    background: TRANSPARENT,
  });
}
