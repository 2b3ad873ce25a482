import { api, serverConfig, session } from './api.js';
import { onSubmit } from './forms.js';

const STEPS = `
  <form class="panel sign-in" data-step="email" novalidate hidden>
    <h2></h2>
    <p>Use the email address of your account. We send you a code.</p>
    <p class="notice" data-demo hidden></p>
    <label for="email">Email</label>
    <input id="email" name="email" type="email" autocomplete="email" aria-describedby="email-error" />
    <p class="error" id="email-error" role="alert"></p>
    <p class="error" data-form-error role="alert"></p>
    <button class="button">Send code</button>
  </form>
  <form class="panel sign-in" data-step="code" novalidate hidden>
    <h2>Check your email</h2>
    <p>We sent a code to <strong data-email></strong>. It lasts 10 minutes.</p>
    <p class="notice" data-demo hidden></p>
    <label for="code">Code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="code-error" />
    <p class="error" id="code-error" role="alert"></p>
    <p class="error" data-form-error role="alert"></p>
    <p class="actions">
      <button class="button">Sign in</button>
      <button class="button ghost" type="button" data-back>Change email or resend</button>
    </p>
  </form>
  <form class="signed-in" data-step="member" hidden>
    <span>Signed in as <strong data-email></strong></span>
    <button class="button ghost">Sign out</button>
    <p class="error" data-form-error role="alert"></p>
  </form>`;

const NOT_A_MEMBER = 'There is no account with this email. Accounts are made in the app.';

/** Keeps the content of the page's `<member-gate>` hidden until a member signs in by email code. */
export function memberGate(onSignedIn = () => {}) {
  const gate = document.querySelector('member-gate');
  const content = gate.firstElementChild;
  gate.insertAdjacentHTML('afterbegin', STEPS);
  const steps = [...gate.querySelectorAll('[data-step]')];
  const [emailStep, codeStep, memberStep] = steps;
  emailStep.querySelector('h2').textContent = gate.getAttribute('purpose');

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
    await api('POST', '/auth/code', { email });
    codeStep.reset();
    show(codeStep, email);
    codeStep.elements.code.focus();
  });

  onSubmit(codeStep, async ({ code }) => {
    const email = emailStep.elements.email.value;
    const { status, token } = await api('POST', '/auth/verify', { email, code });
    if (status !== 'member') return startOver(NOT_A_MEMBER);
    session.start(token);
    return enter();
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
  session.addEventListener('expired', () => startOver('Your session has ended. Sign in again.'));

  serverConfig.then((config) => {
    if (!config?.demo) return;
    const { accounts, code } = config.demo;
    for (const hint of gate.querySelectorAll('[data-demo]')) {
      hint.textContent = `This is a demo. Try ${accounts[0].email}, with the code ${code}.`;
      hint.hidden = false;
    }
  });

  if (session.token()) enter().catch((error) => startOver(error.message));
  else startOver();
  return gate;
}
