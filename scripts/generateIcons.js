/** Renders every launcher, launch screen and notification image from assets/icon/logo.svg. */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS = 'ios/PluckScore/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ICON_BACKGROUND = '#0A3B38';
const LAUNCH_LOGO_SIZE = 160;
const RENDER_DENSITY_DPI = 288;

const colorLogo = await readFile('assets/icon/logo.svg', 'utf8');
const whiteLogo = colorLogo.replace(/fill="#\w+"/g, 'fill="white"');

/** `size` and `margin` are in density-independent pixels; `scale` converts them to pixels. */
async function renderImage(outputPath, { logo, size, margin = 0, scale = 1, background }) {
  const marginPixels = Math.round(margin * scale);
  const image = sharp(Buffer.from(logo), { density: RENDER_DENSITY_DPI })
    .resize(size * scale - 2 * marginPixels)
    .flatten(background ? { background } : false)
    .extend({
      top: marginPixels,
      right: marginPixels,
      bottom: marginPixels,
      left: marginPixels,
      background: background ?? 'transparent',
    });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// The App Store refuses an icon with an alpha channel, hence the background.
await renderImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
  logo: colorLogo,
  size: 1024,
  margin: 122,
  background: ICON_BACKGROUND,
});

for (const scale of [2, 3]) {
  await renderImage(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, {
    logo: colorLogo,
    size: LAUNCH_LOGO_SIZE,
    scale,
  });
}

// An adaptive icon layer is 108 dp, of which every launcher mask keeps the central 66 dp circle.
const androidImages = [
  { type: 'mipmap', name: 'ic_launcher_foreground', logo: colorLogo, size: 108, margin: 27 },
  { type: 'mipmap', name: 'ic_launcher_monochrome', logo: whiteLogo, size: 108, margin: 27 },
  { type: 'drawable', name: 'ic_notification', logo: whiteLogo, size: 24, margin: 1 },
  { type: 'drawable', name: 'launch_logo', logo: colorLogo, size: LAUNCH_LOGO_SIZE },
];

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, ...options } of androidImages) {
    await renderImage(`${ANDROID_RESOURCES}/${type}-${density}/${name}.png`, { ...options, scale });
  }
}
