import { control } from './controls.js';

const MOST_STOPS = 120;

/** Presses Tab until the control has the focus, so it fails on one that a keyboard cannot reach. */
async function reach(page, name, role) {
  const target = control(page, name, role);
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    if (await target.evaluate((node) => node === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${name}.`);
}

/** What ./controls.js does with a pointer, done with the keyboard alone. */
export const byKeyboard = {
  async tap(page, name, role = 'button') {
    await reach(page, name, role);
    await page.keyboard.press(['checkbox', 'radio'].includes(role) ? 'Space' : 'Enter');
  },
  async fill(page, label, text) {
    await reach(page, label, 'textbox');
    await page.keyboard.insertText(text);
  },
  async choose(page, label, option) {
    await control(page, label, 'combobox').getByText(option).waitFor({ state: 'attached' });
    await reach(page, label, 'combobox');
    await page.keyboard.type(option);
  },
};
