// Draws the pictures of docs/screens/ from the demo's sample members.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { control, see, tap } from './support/controls.js';
import { topCard } from './support/deck.js';
import { drag } from './support/drag.js';
import { settle, SIZES } from './support/phone.js';
import { withSampleMembers } from './support/samples.js';

const FOLDER = path.resolve(import.meta.dirname, '../docs/screens');
const OVERVIEW = ['deck', 'swipe', 'match', 'conversation', 'likes'];
const SHARP = { deviceScaleFactor: 2 };
const SMALL_PNG = { palette: true, effort: 10 };
const GROUND = '#ebe7fb';
const GAP = 32;
const { width, height } = SIZES.usual;

async function walkThrough({ open }) {
  const pictures = {};
  async function take(page, name) {
    await settle(page);
    pictures[name] = await sharp(await page.screenshot())
      .resize(width)
      .toBuffer();
  }

  const visitor = await open(null, SHARP);
  await control(visitor, 'Sign up').waitFor();
  await take(visitor, 'welcome');

  const [alex, sam] = [await open('Alex', SHARP), await open('Sam', SHARP)];
  await topCard(sam).waitFor();
  await take(sam, 'deck');
  await tap(sam, 'Like');
  await control(alex, /^Likes, \d/, 'tab').waitFor();
  await tap(alex, 'Dismiss');
  await drag(topCard(alex), -0.24, { whileHeld: () => take(alex, 'swipe') });
  await drag(topCard(alex), -0.8);
  await see(alex, "Let's go");
  await control(alex, 'Dismiss').waitFor({ state: 'detached' });
  await take(alex, 'match');
  await tap(alex, 'Later');
  await see(alex, 'Your deck is paused');
  await take(alex, 'paused');
  await tap(alex, 'Filters');
  await see(alex, 'Show me');
  await take(alex, 'filters');

  const robin = await open('Robin', SHARP);
  await tap(robin, /^Likes/, 'tab');
  await control(robin, /likes you$/)
    .first()
    .waitFor();
  await take(robin, 'likes');
  await tap(robin, /^Chats/, 'tab');
  await control(robin, /^Mateo/).waitFor();
  await take(robin, 'chats');
  await tap(robin, /^Mateo/);
  await see(robin, 'And the ninth?');
  await take(robin, 'conversation');

  const morgan = await open('Morgan', SHARP);
  await tap(morgan, /^You/, 'tab');
  await tap(morgan, /^Moderation queue/);
  await control(morgan, /^Jonas/).waitFor();
  await take(morgan, 'queue');
  await tap(morgan, /^Jonas/);
  await see(morgan, 'The reporter wrote');
  await take(morgan, 'case');
  return pictures;
}

async function strip(pictures) {
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
  );
  const phones = pictures.map(async (picture, at) => ({
    input: await sharp(picture)
      .composite([{ input: corners, blend: 'dest-in' }])
      .png()
      .toBuffer(),
    left: GAP + at * (width + GAP),
    top: GAP,
  }));
  const size = { width: GAP + pictures.length * (width + GAP), height: height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: GROUND } }).composite(
    await Promise.all(phones),
  );
}

const pictures = await withSampleMembers(walkThrough);
const save = (image, name) => image.png(SMALL_PNG).toFile(path.join(FOLDER, `${name}.png`));
await mkdir(FOLDER, { recursive: true });
for (const [name, picture] of Object.entries(pictures)) await save(sharp(picture), name);
await save(await strip(OVERVIEW.map((name) => pictures[name])), 'overview');
console.log(`Saved ${Object.keys(pictures).length + 1} pictures in ${FOLDER}`);
