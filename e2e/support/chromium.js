import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { findProgram } from '../../backend/test/support/programs.js';

// The headless shell draws the same pages with a third less work.
const PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** The browser that CHROMIUM_PATH names, else the first on PATH, else null. */
export function findChromium() {
  const named = process.env.CHROMIUM_PATH;
  if (named) return existsSync(named) ? named : null;
  return PROGRAMS.map((name) => findProgram(name)).find(Boolean) ?? null;
}

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('No Chromium was found. Install it, or set CHROMIUM_PATH to its program.');
  }
  // An emulated graphics card costs more than drawing without one.
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
