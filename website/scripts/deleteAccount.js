import { api, session } from './api.js';
import { onSubmit } from './forms.js';
import { memberGate } from './memberGate.js';

const gate = memberGate();

onSubmit(document.getElementById('deletion'), async ({ confirm }) => {
  await api('DELETE', '/account', { confirm });
  session.forget();
  gate.remove();
  const deleted = document.getElementById('deleted');
  deleted.hidden = false;
  deleted.focus();
});
