// Renders the app's icons and splash image from the brand mark: npx tsx dev/generate-app-icons.ts

import { join } from 'node:path';

import { brandMark, lightColors, renderBrandMarkSvg } from '@hirebell/contracts/design-tokens';
import sharp from 'sharp';

import { projectDirectory } from './settings';

/** Returns the bell without its tile, with `margin` view box units around it. */
function renderBellSvg(margin: number, dotColor = lightColors.brandDot): string {
  const { bellPath, highlightPath, dot } = brandMark;
  const size = 64 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">
    <mask id="highlight">
      <rect width="64" height="64" fill="white"/>
      <path d="${highlightPath}" fill="none" stroke="black" stroke-width="2.5" stroke-linecap="round"/>
    </mask>
    <path d="${bellPath}" fill="${lightColors.onPrimary}" mask="url(#highlight)"/>
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${dotColor}"/>
  </svg>`;
}

function rasterizeSvg(svg: string, size: number) {
  return sharp(Buffer.from(svg)).resize(size, size);
}

const imagesByFileName = {
  'icon.png': rasterizeSvg(renderBellSvg(0), 1024).flatten({ background: lightColors.primary }),
  'adaptive-icon.png': rasterizeSvg(renderBellSvg(20), 1024),
  'splash-icon.png': rasterizeSvg(renderBellSvg(4), 1024),
  'notification-icon.png': rasterizeSvg(renderBellSvg(-6, lightColors.onPrimary), 96),
  'favicon.png': rasterizeSvg(renderBrandMarkSvg(), 96),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png().toFile(join(projectDirectory, 'mobile/assets', fileName));
}
