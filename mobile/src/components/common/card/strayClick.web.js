/** A mouse drag ends in a click on whatever it began on, such as "Next photo". */
export function swallowStrayClick() {
  const swallow = (event) => event.stopPropagation();
  window.addEventListener('click', swallow, { capture: true, once: true });
  setTimeout(() => window.removeEventListener('click', swallow, { capture: true }));
}
