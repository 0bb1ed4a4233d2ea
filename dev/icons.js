import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LOGO } from '../src/components/art/logoShapes.js';

// Renders the app icons and launch pictures from the logo's shapes.

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Genchi/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// A launcher shows only the middle two thirds of an adaptive icon's layers.
const ADAPTIVE_MARGIN = LOGO.size / 4;

const ground = ({ radius = 0, diagonal = true } = {}) => `
  <linearGradient id="ground" x2="1" y2="${Number(diagonal)}">
    <stop stop-color="${LOGO.gradient[0]}"/><stop offset="1" stop-color="${LOGO.gradient[1]}"/>
  </linearGradient>
  <rect width="${LOGO.size}" height="${LOGO.size}" rx="${radius}" fill="url(#ground)"/>`;

const mark = LOGO.strokes
  .map(
    ({ d, width, opacity }) =>
      `<path d="${d}" fill="none" stroke="${LOGO.color}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`,
  )
  .join('');

const logo = ground({ radius: LOGO.cornerRadius }) + mark;

const draw = (shapes, pixels, margin = 0) => {
  const side = LOGO.size + 2 * margin;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">${shapes}</svg>`,
    ),
  );
};

const PICTURES = {
  'console/src/assets/logo.png': draw(logo, 160),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: draw(
    ground() + mark,
    1024,
  ).removeAlpha(),
  [`${IOS}/LaunchLogo.imageset/logo.png`]: draw(mark, 336),
  [`${IOS}/LaunchGround.imageset/ground.png`]: draw(
    ground({ diagonal: false }),
    336,
  ),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`]: draw(ground(), 432),
  // Large, because the launch screen shows it too.
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: draw(
    mark,
    1152,
    ADAPTIVE_MARGIN,
  ),
  ...Object.fromEntries(
    Object.entries(DENSITIES).map(([density, scale]) => [
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      draw(logo, 48 * scale),
    ]),
  ),
};

for (const [path, picture] of Object.entries(PICTURES)) {
  await picture.toFile(fileURLToPath(new URL(`../${path}`, import.meta.url)));
  console.log(path);
}
