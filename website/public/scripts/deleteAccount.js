import { api, refusal, session } from './api.js';
import { onSubmit } from './forms.js';
import { memberGate } from './memberGate.js';

const gate = memberGate();
const form = document.getElementById('deletion');
const { word, wrong } = form.dataset;

onSubmit(form, async ({ confirm }) => {
  if (![word, 'DELETE'].includes(confirm.trim())) throw refusal({ fields: { confirm: wrong } });
  await api('DELETE', '/account', { confirm: 'DELETE' });
  session.forget();
  gate.remove();
  const deleted = document.getElementById('deleted');
  deleted.hidden = false;
  deleted.focus();
});
