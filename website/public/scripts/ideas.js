import { api, newId } from './api.js';
import { onSubmit } from './forms.js';
import { ideaRow } from './ideaRow.js';
import { memberGate } from './memberGate.js';
import { say } from './words.js';

const byId = (id) => document.getElementById(id);
const [list, empty, more, form, added] = ['ideas', 'empty', 'more', 'new-idea', 'added'].map(byId);

let moderator = false;
let cursor = null;
// One for each draft, so that sending it again after a lost answer stores it once.
let clientId = newId();

function reload() {
  cursor = null;
  list.replaceChildren();
  more.hidden = false;
  more.requestSubmit();
}

const rowOf = (idea) => ideaRow(idea, { moderator, onSuspended: reload });

onSubmit(more, async () => {
  const page = await api('GET', cursor ? `/ideas?${new URLSearchParams({ cursor })}` : '/ideas');
  // Votes cast since the last page can bring an idea round again.
  const unseen = page.items.filter((idea) => !byId(`idea-${idea.id}`));
  list.append(...unseen.map(rowOf));
  cursor = page.next;
  more.hidden = !cursor;
  more.querySelector('button').textContent = say('showMore');
  empty.hidden = list.children.length > 0;
});

onSubmit(form, async (values) => {
  added.textContent = '';
  const idea = await api('POST', '/ideas', { ...values, clientId });
  clientId = newId();
  // On top for now, where its author can see it; the next visit sorts it by votes.
  byId(`idea-${idea.id}`)?.remove();
  list.prepend(rowOf(idea));
  empty.hidden = true;
  form.reset();
  added.textContent = say('added');
});

memberGate((account) => {
  const suspended = account.status === 'suspended';
  moderator = account.role === 'moderator';
  byId('suspended').hidden = !suspended;
  byId('board').hidden = suspended;
  byId('no-profile').hidden = suspended || Boolean(account.profile);
  form.hidden = !account.profile;
  if (!suspended) reload();
});
