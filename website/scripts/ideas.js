import { api } from './api.js';
import { onSubmit } from './forms.js';
import { ideaRow } from './ideaRow.js';
import { memberGate } from './memberGate.js';

const [list, empty, more, form, added] = ['ideas', 'empty', 'more', 'new-idea', 'added'].map((id) =>
  document.getElementById(id),
);

let moderator = false;
let cursor = null;

onSubmit(more, async () => {
  const page = await api('GET', cursor ? `/ideas?${new URLSearchParams({ cursor })}` : '/ideas');
  // Votes cast since the last page can bring an idea round again.
  const unseen = page.items.filter((idea) => !document.getElementById(`idea-${idea.id}`));
  list.append(...unseen.map((idea) => ideaRow(idea, { moderator })));
  cursor = page.next;
  more.hidden = !cursor;
  more.querySelector('button').textContent = 'Show more ideas';
  empty.hidden = list.children.length > 0;
});

onSubmit(form, async (values) => {
  added.textContent = '';
  const idea = await api('POST', '/ideas', values);
  // On top for now, where its author can see it; the next visit sorts it by votes.
  list.prepend(ideaRow(idea, { moderator }));
  empty.hidden = true;
  form.reset();
  added.textContent = 'Thank you. Your idea is on the board.';
});

memberGate((account) => {
  moderator = account.role === 'moderator';
  cursor = null;
  list.replaceChildren();
  more.hidden = false;
  more.requestSubmit();
});
