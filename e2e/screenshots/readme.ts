import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../scripts/paths';
import { test, tour } from '../support';

const GAP = 48;

const PICTURES = [
  {
    name: 'phone',
    viewport: { width: 402, height: 800 },
    screens: ['sidebar', 'key-tree', 'plan-review', 'overview'],
  },
  { name: 'tablet', viewport: { width: 1280, height: 800 }, screens: ['json-tree'] },
];

/** A screen with round corners and an outline, which sets it off from a page of the same colour. */
async function framed(shot: Buffer) {
  const { width, height } = await sharp(shot).metadata();
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}">
        <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="28" ${paint}/>
      </svg>`,
    );
  return sharp(shot)
    .composite([
      { input: outline('fill="black"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#8793A1" stroke-width="2"') },
    ])
    .toBuffer();
}

for (const { name, viewport, screens } of PICTURES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${name}, ${colorScheme}`, async ({ page, licenceServer: _ }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

      const shots: Buffer[] = [];
      await tour(page, async (screen) => {
        if (!screens.includes(screen)) return;
        const filter = page.getByRole('textbox', { name: 'Go to' });
        if (await filter.isVisible()) await filter.clear().then(() => filter.blur());
        await page.mouse.move(0, 0);
        // Long enough for a toast from the step before to go.
        await page.waitForTimeout(7000);
        shots.push(await framed(await page.screenshot()));
      });

      const strip =
        shots.length > 1
          ? sharp(shots, { join: { across: shots.length, shim: GAP, background: '#0000' } })
          : sharp(shots[0]);
      await strip
        .png({ palette: true })
        .toFile(join(ROOT, 'docs/screenshots', `${name}-${colorScheme}.png`));
    });
  }
}
