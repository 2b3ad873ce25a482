import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell draws the same pages with a third less work.
const PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** The browser that CHROMIUM_PATH names, else the first on PATH, else null. */
export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env) {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PROGRAMS.flatMap((name) => PATH.split(path.delimiter).map((dir) => path.join(dir, name)));
  return candidates.find((candidate) => existsSync(candidate)) ?? null;
}

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('No Chromium was found. Install it, or set CHROMIUM_PATH to its program.');
  }
  return chromium.launch({ executablePath });
}
