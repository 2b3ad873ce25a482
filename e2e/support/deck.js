/** The card on top of the screen in view. */
export const topCard = (page) => page.getByTestId('card').filter({ visible: true }).last();

/** Waits for card `number` of the day, and gives the name on it. */
export async function dealtName(page, number) {
  await page.getByRole('img', { name: new RegExp(`^${number} of \\d profiles today`) }).waitFor();
  const title = await topCard(page).getByRole('heading', { level: 2 }).textContent();
  return title.replace(/, \d+$/, '');
}
