// Draws the icons and the splash: a map pin that holds four service tiles. Run it with Node.
import { Buffer } from 'node:buffer';
import { join } from 'node:path';
import sharp from 'sharp';

const BACKDROP = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#0F172A"/>
  <stop offset="1" stop-color="#1D4ED8"/></linearGradient><rect width="100" height="100" fill="url(#g)"/>`;
const PIN = 'M50 96C36 82 14 63 14 41a36 36 0 0 1 72 0C86 63 64 82 50 96Z';
const tile = (x, y) => `M${x + 4} ${y}h8q4 0 4 4v8q0 4-4 4h-8q-4 0-4-4v-8q0-4 4-4Z`;
const TILES = [tile(32, 23), tile(52, 23), tile(32, 43), tile(52, 43)].join('');

const mark = (scale) =>
  `<path fill="#fff" fill-rule="evenodd" d="${PIN}${TILES}"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;

const PICTURES = {
  'icon.png': [1024, BACKDROP + mark(0.68)],
  // Android may crop everything outside the middle 61%.
  'adaptive-icon.png': [1024, mark(0.54)],
  'mark.png': [512, mark(1)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(join(import.meta.dirname, name));
}
