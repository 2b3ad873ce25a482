import { ok } from '../../backend/test/support/client.js';
import { tap } from './controls.js';
import { startStage } from './index.js';

export const accountOf = (member) => ok(member.get('/account'));

/** A stage whose `openEditor` opens the app on Edit profile. */
export async function startEditorStage() {
  const stage = await startStage();
  async function openEditor(member, options) {
    const page = await stage.open(member, options);
    await tap(page, /^You/, 'tab');
    await tap(page, 'Edit profile');
    return page;
  }
  return { ...stage, openEditor };
}
