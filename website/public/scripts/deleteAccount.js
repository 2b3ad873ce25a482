import { api, refusal, session } from './api.js';
import { onSubmit } from './forms.js';
import { memberGate } from './memberGate.js';

const gate = memberGate();
const form = document.getElementById('deletion');
const { word, wrong } = form.dataset;

const DOWNLOAD_PATIENCE = 300_000;

onSubmit(document.getElementById('export'), async () => {
  const zip = await api('GET', '/account/export.zip', undefined, DOWNLOAD_PATIENCE);
  const href = URL.createObjectURL(zip);
  Object.assign(document.createElement('a'), { href, download: 'my-data.zip' }).click();
  URL.revokeObjectURL(href);
});

let wentUnanswered = false;

/** Deleting the account ends the session that asks, so after a lost answer a 401 means that it was done. */
async function erase() {
  try {
    await api('DELETE', '/account', { confirm: 'DELETE' });
  } catch (error) {
    const done = wentUnanswered && error.code === 'unauthorized';
    wentUnanswered = !error.code || error.code === 'unavailable';
    if (!done) throw error;
  }
}

onSubmit(form, async ({ confirm }) => {
  if (![word, 'DELETE'].includes(confirm.trim())) throw refusal({ fields: { confirm: wrong } });
  await erase();
  session.forget();
  gate.remove();
  const deleted = document.getElementById('deleted');
  deleted.hidden = false;
  deleted.focus();
});
