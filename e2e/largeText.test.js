// Every other file relies on `checkScreen`. These show that its 200% is real, and that it can fail.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_NAME } from '@left-leaning-dating/rules';
import { control } from './support/controls.js';
import { eventually, startStage } from './support/index.js';
import { layoutFaults } from './support/layout.js';
import { atEachSize } from './support/phone.js';

const { open } = await startStage();

const sizeOf = (text) => text.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

test("text follows the browser's size, up to each style's limit", async () => {
  const page = await open();
  const texts = [control(page, 'Sign up').getByText('Sign up'), control(page, APP_NAME, 'heading')];
  await atEachSize(page, (size) =>
    eventually(() => Promise.all(texts.map(sizeOf)), size === 'large' ? [32, 44.8] : [16, 28]),
  );
});

test('the layout check finds text that is cut off, broken or overlapped, and small targets', async () => {
  const page = await open(null, { path: '/health' });
  await page.setContent(`
    <p style="height: 8px; overflow: hidden">Cropped</p>
    <p style="width: 30px; overflow-wrap: break-word">Solidarity</p>
    <div style="height: 0">Under</div><div>Over</div>
    <div style="height: 40px; overflow: auto"><p style="padding-top: 80px">Cramped</p></div>
    <button style="width: 30px; height: 20px; padding: 0">x</button>
    <p>Whole</p>`);
  assert.deepEqual((await page.evaluate(layoutFaults, 'dialog')).sort(), [
    '"Solidarity" is broken: Solidarity',
    'cut off: Cropped',
    'no room to scroll: Cramped',
    'overlaps "Under": Over',
    'target of 30x20: x',
  ]);
});
