import assert from 'node:assert/strict';
import { AxeBuilder } from '@axe-core/playwright';
import { atEachSize } from './phone.js';

const DIALOG = '[aria-modal=true]';
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Runs in the page.
function layoutFaults() {
  const TARGET = 44;
  const ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'menuitem'];
  const CONTROLS = `a[href],button,input,select,textarea,${ROLES.map((role) => `[role=${role}]`)}`;
  const faults = [];
  const shown = (node) =>
    node.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !node.closest('[aria-hidden=true],[inert]');
  const nameOf = (node) => (node.ariaLabel || node.textContent || node.outerHTML).slice(0, 60);

  for (const node of [...document.querySelectorAll(CONTROLS)].filter(shown)) {
    // WCAG exempts a link inside a sentence.
    if (getComputedStyle(node).display === 'inline') continue;
    const { width, height } = (node.closest('label') ?? node).getBoundingClientRect();
    if (Math.min(width, height) < TARGET - 0.5) {
      faults.push(`target of ${Math.round(width)}x${Math.round(height)}: ${nameOf(node)}`);
    }
  }

  const scrollsSideways = (node) =>
    node !== document.body &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const hasText = (node) =>
    [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE && child.data.trim());
  for (const node of [...document.body.querySelectorAll('*')].filter(shown)) {
    if (!(hasText(node) || node.matches(CONTROLS)) || scrollsSideways(node)) continue;
    const { left, right } = node.getBoundingClientRect();
    if (left < -1 || right > window.innerWidth + 1) faults.push(`off the side: ${nameOf(node)}`);
  }
  if (document.documentElement.scrollWidth > window.innerWidth) faults.push('scrolls sideways');
  return faults;
}

/** Fails on an axe violation, a target under 44 points, or anything off the side at 390 or 320. */
export async function assertAccessible(page) {
  const faults = [];
  await atEachSize(page, async (size) => {
    faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${size}: ${fault}`));
    if (size !== 'usual') return;
    // Legacy mode skips the second window that axe opens for frames, and the app has none.
    const axe = new AxeBuilder({ page }).withTags(STANDARDS).setLegacyMode();
    // What lies behind a dialog cannot be reached, and is checked without it.
    if (await page.locator(DIALOG).count()) axe.include(DIALOG);
    for (const { id, nodes } of (await axe.analyze()).violations) {
      faults.push(
        ...nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
    }
  });
  assert.deepEqual(faults, []);
}
