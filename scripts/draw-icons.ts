import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../app/config/brand';
import { APP_DIR } from './paths';

/** A cloud with a key cut out of it, centred on a square of 1,024. */
function mark(colour: string, scale: number) {
  return `
    <mask id="mark">
      <g fill="white">
        <circle cx="296" cy="580" r="160"/>
        <circle cx="500" cy="476" r="228"/>
        <circle cx="738" cy="590" r="150"/>
        <rect x="296" y="560" width="442" height="180"/>
      </g>
      <g fill="none" stroke="black" stroke-width="46" stroke-linecap="round" stroke-linejoin="round">
        <circle cx="380" cy="570" r="66"/>
        <path d="M446 570H722V636M632 570V622"/>
      </g>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -504)">
      <rect width="1024" height="1024" fill="${colour}" mask="url(#mark)"/>
    </g>`;
}

function tile(colour: string, radius = 0) {
  return `<rect width="1024" height="1024" rx="${radius}" fill="${colour}"/>`;
}

function draw(content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const { light, dark } = BRAND;

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: draw(tile(light.accent) + mark(light.page, 0.98)).removeAlpha(),
  // Android may crop all but a circle of 61% of the width.
  'adaptive-icon': draw(mark(light.page, 0.66)),
  mark: draw(mark(light.accent, 1)),
  'mark-dark': draw(mark(dark.accent, 1)),
  favicon: draw(tile(light.accent, 224) + mark(light.page, 1.15)).resize(96),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(join(APP_DIR, 'assets', `${name}.png`));
}
