import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// Draws the app's icons and splash image. Run it after a change of look, and commit the result.

const BINDING = '#1B2A6B';
const SHEET = '#FFFEFA';
const RED = '#B3261E';

/** On a grid of 100: a sheet with a notch at each end of its tear line. */
const DOCKET =
  'M28 16H72a3 3 0 0 1 3 3V33a4 4 0 0 0 0 8V81a3 3 0 0 1-3 3H28a3 3 0 0 1-3-3V41a4 4 0 0 0 0-8V19a3 3 0 0 1 3-3Z';

function docket(paper: string, print: string, tick: string): string {
  return `<path d="${DOCKET}" fill="${paper}"/>
    <g fill="none" stroke="${print}">
      <path d="M33 26.5H52" stroke-width="4" stroke-linecap="round"/>
      <path d="M32.5 37H68" stroke-width="1.8" stroke-dasharray="4.2 3.5"/>
    </g>
    <path d="M36.5 61.5l9.5 9.5 18-20" fill="none" stroke="${tick}" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const coloured = docket(SHEET, BINDING, RED);

/** Android uses only the shape of this one, so the print is cut out of the paper. */
const plain = `<mask id="cut">${docket('white', 'black', 'black')}</mask>
  <rect width="100" height="100" fill="white" mask="url(#cut)"/>`;

function svg(drawing: string, scale: number, ground?: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" fill="${ground}"/>` : ''}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>
  </svg>\n`;
}

/** A launcher may crop an adaptive icon to a circle of 61% of its side. */
const ADAPTIVE_SCALE = 0.68;

const icon = svg(coloured, 1, BINDING);
const pictures: [path: string, side: number, svg: string][] = [
  ['assets/icon.png', 1024, icon],
  ['assets/mark.png', 1024, svg(coloured, ADAPTIVE_SCALE)],
  ['assets/mark-plain.png', 1024, svg(plain, ADAPTIVE_SCALE)],
  ['assets/notification.png', 96, svg(plain, 1.3)],
  ['public/icons/192.png', 192, icon],
  ['public/icons/512.png', 512, icon],
  ['public/icons/maskable.png', 512, svg(coloured, 0.85, BINDING)],
];

const inApp = (path: string): string =>
  fileURLToPath(new URL(`../apps/mobile/${path}`, import.meta.url));

await writeFile(inApp('public/icons/icon.svg'), icon);
for (const [path, side, drawing] of pictures) {
  const picture = sharp(Buffer.from(drawing), { density: (72 * side) / 100 }).resize(side, side);
  // The App Store refuses an icon that has an alpha channel.
  await (drawing === icon ? picture.removeAlpha() : picture).png().toFile(inApp(path));
}
