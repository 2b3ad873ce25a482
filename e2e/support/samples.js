import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDemo } from '../../backend/demo/index.js';
import { clientOf, ok } from '../../backend/test/support/client.js';
import { buildWeb, WEB_BUILD } from '../../scripts/build.js';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';

/**
 * Runs `job({open, webDir})` on a throwaway copy of the demo. `open(name, options)` gives a window
 * signed in to that ready account, or with no name a visitor's. WEB_DIR skips the build.
 */
export async function withSampleMembers(job) {
  if (!process.env.WEB_DIR) await buildWeb();
  const webDir = process.env.WEB_DIR ?? WEB_BUILD;
  const browser = await launchChromium();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'lld-samples-'));
  let server;

  async function signIn(name) {
    const visitor = clientOf(server.url);
    const { code, accounts } = (await ok(visitor.get('/config'))).demo;
    const { email } = accounts.find((account) => account.name === name);
    await ok(visitor.post('/auth/code', { email }));
    return ok(visitor.post('/auth/verify', { email, code }));
  }

  const open = async (name, options) =>
    openPhone(browser, server.url, name && (await signIn(name)), options);

  try {
    server = await startDemo({ port: 0, dataDir, webDir, say: () => {} });
    return await job({ open, webDir });
  } finally {
    await browser.close();
    await server?.close();
    await rm(dataDir, { recursive: true, force: true });
  }
}
