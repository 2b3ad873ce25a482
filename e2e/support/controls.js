/** Finds a control as a screen reader would. A string must be its whole name. */
export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

export const tap = (page, name, role) => control(page, name, role).click();

export const fill = (page, label, text) => control(page, label, 'textbox').fill(text);

/** Waits for text on the screen. What is only announced to screen readers does not count. */
export const see = (page, text) =>
  page.locator('#root, [aria-modal]').getByText(text).filter({ visible: true }).first().waitFor();

export const seeAlert = (page, text) =>
  page.getByRole('alert').filter({ hasText: text }).first().waitFor();

/** Answers the photo picker with these JPEG buffers. */
export async function addPhotos(page, ...buffers) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Add a photo');
  const files = buffers.map((buffer, at) => ({
    name: `${at}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await choosing).setFiles(files);
}
