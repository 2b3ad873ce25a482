/** Keeps what a screen reader would say unasked: live regions and alerts. */
export const listen = (page) =>
  page.addInitScript(() => {
    const LIVE = '[aria-live] > *, [role=alert]';
    window.spoken = new Set();
    new MutationObserver(() => {
      for (const node of document.querySelectorAll(LIVE)) window.spoken.add(node.textContent);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });

/** Waits until something with these words has been announced. */
export const hear = (page, words) =>
  page.waitForFunction((part) => [...window.spoken].some((said) => said.includes(part)), words);
