/** Finds a control as a screen reader would. A string must be its whole name. */
export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

export const tap = (page, name, role) => control(page, name, role).click();

export const fill = (page, label, text) => control(page, label, 'textbox').fill(text);

export const choose = (page, label, option) =>
  control(page, label, 'combobox').selectOption({ label: option });

/** Waits for text on the screen. What is only announced to screen readers does not count. */
export const see = (page, text) =>
  page.locator('#root, [aria-modal]').getByText(text).filter({ visible: true }).first().waitFor();

export const seeAlert = (page, text) =>
  page.getByRole('alert').filter({ hasText: text }).first().waitFor();

/** Answers the next photo picker with these JPEG buffers. */
export async function offerPhotos(page, ...buffers) {
  const files = buffers.map((buffer, at) => ({
    name: `${at}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await page.waitForEvent('filechooser')).setFiles(files);
}

export const addPhotos = (page, ...buffers) =>
  Promise.all([offerPhotos(page, ...buffers), tap(page, 'Add a photo')]);
