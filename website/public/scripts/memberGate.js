import { api, newId, session } from './api.js';
import { onSubmit } from './forms.js';
import { say } from './words.js';

// A code belongs to whoever asked for it. A phone may reload the tab during the trip to the mail app.
const ASKING_KEY = 'site-asking';
const asking = () => JSON.parse(sessionStorage.getItem(ASKING_KEY)) ?? { clientId: newId() };

/** Keeps the content of the page's gate hidden until a member signs in by email code. */
export function memberGate(onSignedIn = () => {}) {
  const gate = document.getElementById('gate');
  const content = gate.querySelector('[data-content]');
  const steps = [...gate.querySelectorAll('[data-step]')];
  const [emailStep, codeStep, memberStep] = steps;

  function show(current, email = '') {
    for (const step of steps) step.hidden = step !== current;
    for (const slot of gate.querySelectorAll('[data-email]')) slot.textContent = email;
    content.hidden = current !== memberStep;
  }

  function startOver(reason = '') {
    show(emailStep);
    emailStep.querySelector('[data-form-error]').textContent = reason;
  }

  async function enter() {
    const account = await api('GET', '/account');
    show(memberStep, account.email);
    onSignedIn(account);
  }

  onSubmit(emailStep, async ({ email }) => {
    const asked = { clientId: asking().clientId, email };
    await api('POST', '/auth/code', asked);
    sessionStorage.setItem(ASKING_KEY, JSON.stringify(asked));
    codeStep.reset();
    show(codeStep, email);
    codeStep.elements.code.focus();
  });

  onSubmit(codeStep, async ({ code }) => {
    const { status, token } = await api('POST', '/auth/verify', {
      ...asking(),
      code,
      platform: 'web',
    });
    sessionStorage.removeItem(ASKING_KEY);
    if (status !== 'member') return startOver(say('notAMember'));
    session.start(token);
    return enter().catch((error) => startOver(error.message));
  });

  onSubmit(memberStep, async () => {
    await api('POST', '/auth/signout');
    session.forget();
    // Leaves nothing of this member on the page for the next person.
    location.reload();
  });

  codeStep.querySelector('[data-back]').addEventListener('click', () => {
    startOver();
    emailStep.elements.email.focus();
  });
  session.addEventListener('expired', () => startOver(say('sessionEnded')));

  function hintAtDemo({ demo }) {
    if (!demo) return;
    const { accounts, code } = demo;
    for (const hint of gate.querySelectorAll('[data-demo]')) {
      hint.textContent = say('demo', { email: accounts[0].email, code });
      hint.hidden = false;
    }
  }
  api('GET', '/config').then(hintAtDemo, () => {});

  const { email: awaited } = asking();
  emailStep.elements.email.value = awaited ?? '';
  if (session.token()) enter().catch((error) => startOver(error.message));
  else show(awaited ? codeStep : emailStep, awaited);
  return gate;
}
