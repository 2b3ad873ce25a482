import { api } from './api.js';
import { onSubmit } from './forms.js';
import { reasonDialog } from './reasonDialog.js';
import { say } from './words.js';

const askToReport = reasonDialog('report', '/reports');
const askToSuspend = reasonDialog('suspend', '/moderation/posts/decision', { action: 'suspend' });

/** One idea on the board. A vote changes it in place, so nothing moves under the member's finger. */
export function ideaRow(first, { moderator, onSuspended }) {
  const row = document.getElementById('idea').content.firstElementChild.cloneNode(true);
  const part = (selector) => row.querySelector(selector);
  const path = `/ideas/${first.id}`;
  let idea;

  function show(latest) {
    idea = latest;
    const { title, votes: count } = idea;
    const name = idea.author?.displayName;
    row.id = `idea-${idea.id}`;
    part('h2').textContent = title;
    part('.text').textContent = idea.text;
    part('.count').textContent = count;
    part('.vote').setAttribute('aria-label', say('vote', { title, count }));
    part('.vote').setAttribute('aria-pressed', idea.voted);
    part('select').value = idea.status;
    part('select').setAttribute('aria-label', say('statusOf', { title }));
    part('.tag').textContent = part('select').selectedOptions[0].text;
    part('.tag').dataset.status = idea.status;
    part('.tag').hidden = idea.status === 'open';
    part('.author').textContent = name ? say('author', { name }) : '';
    part('.staff').hidden = !moderator;
  }

  const change = (form, request) =>
    onSubmit(part(form), async (values) => show(await request(values)), part('.error'));
  change('.voting', () => api(idea.voted ? 'DELETE' : 'PUT', `${path}/vote`));
  change('.staff', ({ status }) => api('PATCH', path, { status }));

  function reported() {
    flag.hidden = true;
    part('.done').textContent = say('reported');
  }

  const flag = part('.flag');
  flag.hidden = first.own;
  flag.textContent = say(moderator ? 'suspend' : 'report');
  flag.addEventListener('click', () =>
    moderator ? askToSuspend(idea, onSuspended) : askToReport(idea, reported),
  );

  show(first);
  return row;
}
