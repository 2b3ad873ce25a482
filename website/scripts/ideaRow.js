import { api } from './api.js';
import { onSubmit } from './forms.js';

/** One idea on the board. A vote changes it in place, so nothing moves under the member's finger. */
export function ideaRow(first, { moderator }) {
  const row = document.getElementById('idea').content.firstElementChild.cloneNode(true);
  const part = (selector) => row.querySelector(selector);
  const path = `/ideas/${first.id}`;
  let idea;

  function show(latest) {
    idea = latest;
    const votes = `${idea.votes} ${idea.votes === 1 ? 'vote' : 'votes'}`;
    row.id = `idea-${idea.id}`;
    part('h2').textContent = idea.title;
    part('.text').textContent = idea.text;
    part('.count').textContent = idea.votes;
    part('.vote').setAttribute('aria-label', `Vote for ${idea.title}, ${votes}`);
    part('.vote').setAttribute('aria-pressed', idea.voted);
    part('select').value = idea.status;
    part('select').setAttribute('aria-label', `Status of ${idea.title}`);
    part('.tag').textContent = part('select').selectedOptions[0].text;
    part('.tag').dataset.status = idea.status;
    part('.tag').hidden = idea.status === 'open';
    part('.staff').hidden = !moderator;
  }

  const change = (form, request) =>
    onSubmit(part(form), async (values) => show(await request(values)), part('.error'));
  change('.voting', () => api(idea.voted ? 'DELETE' : 'PUT', `${path}/vote`));
  change('.staff', ({ status }) => api('PATCH', path, { status }));

  show(first);
  return row;
}
