// Renders the app's icons from logo.svg: `node mobile/assets/render.mjs`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const logo = readFileSync(beside('logo.svg'), 'utf8');
const plain = JSON.parse(readFileSync(beside('plain.json'), 'utf8'));

const repaint = (fills) =>
  logo.replace(/class="(\w+)" fill="[^"]+"/g, (_, part) => `fill="${fills[part]}"`);

const VIOLET = '#6c5ce7';
const onViolet = repaint({ left: '#ffffff', right: '#ff8fc2' });
const silhouette = repaint({ left: '#fff', right: '#fff' });
// Android shows this in the status bar, where a heart would say too much.
const dot =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle cx="4" cy="4" r="4" fill="#fff"/></svg>';

// The plain icon. The splash shows it too, since the system draws that before any lock.
const lines = (colour) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 12 12"><path d="M2 3h8M2 6h8M2 9h5" stroke="${colour}" stroke-width="1.2" stroke-linecap="round"/></svg>`;

// `share` is how much of the side the logo takes. Android crops an adaptive icon to its middle 61%.
const PICTURES = [
  { name: 'logo', svg: logo, side: 288, share: 1 },
  { name: 'favicon', svg: logo, side: 64, share: 1 },
  { name: 'splash', svg: lines('#8a8aa0'), side: 512, share: 0.7 },
  { name: 'icon', svg: onViolet, side: 1024, share: 0.68, ground: VIOLET },
  { name: 'adaptiveIcon', svg: onViolet, side: 1024, share: 0.48 },
  { name: 'monochromeIcon', svg: silhouette, side: 1024, share: 0.48 },
  { name: 'plainIcon', svg: lines('#fff'), side: 1024, share: 0.6, ground: plain.ground },
  { name: 'plainAdaptiveIcon', svg: lines('#fff'), side: 1024, share: 0.42 },
  { name: 'notificationIcon', svg: dot, side: 96, share: 0.5 },
];

for (const { name, svg, side, share, ground } of PICTURES) {
  const mark = await sharp(Buffer.from(svg), { density: 900 })
    .resize(Math.round(side * share))
    .toBuffer();
  const canvas = { width: side, height: side, channels: 4, background: ground ?? '#0000' };
  const picture = sharp({ create: canvas }).composite([{ input: mark }]);
  // The App Store refuses an icon with an alpha channel.
  await (ground ? picture.removeAlpha() : picture).png().toFile(beside(`${name}.png`));
}
