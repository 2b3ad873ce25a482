import { html } from '../markup.js';

export const FORM_ERROR = '<p class="error" data-form-error role="alert"></p>';

/** A labelled control with a place for its error. `form` sets apart two that share a name. */
function field(name, label, form, control) {
  const id = form ? `${form}-${name}` : name;
  return html`<label for="${id}">${label}</label>
    ${control(`id="${id}" name="${name}" aria-describedby="${id}-error"`)}
    <p class="error" id="${id}-error" role="alert"></p>`;
}

export const input = (name, label, attributes) =>
  field(name, label, null, (named) => `<input ${named} ${attributes} />`);

export const textarea = (name, label, form) =>
  field(name, label, form, (named) => `<textarea ${named} rows="3"></textarea>`);

export const select = (name, label, choices, form) =>
  field(name, label, form, (named) => `<select ${named}>${choices}</select>`);

export const options = (ids, labelOf) =>
  ids.map((id) => `<option value="${id}">${labelOf(id)}</option>`).join('');

/** The steps of signing in, around `content`, which scripts/memberGate.js shows to members only. */
export const memberGate = ({ say }, purpose, content) =>
  html`<div id="gate">
    <form class="panel sign-in" data-step="email" novalidate hidden>
      <h2>${purpose}</h2>
      <p>${say('site.signIn.intro')}</p>
      <p class="notice" data-demo hidden></p>
      ${input('email', say('site.signIn.email'), 'type="email" autocomplete="email"')} ${FORM_ERROR}
      <button class="button">${say('site.signIn.send')}</button>
    </form>
    <form class="panel sign-in" data-step="code" novalidate hidden>
      <h2>${say('site.signIn.check')}</h2>
      <p>${say('site.signIn.sent').replace('<email/>', '<strong data-email></strong>')}</p>
      <p class="notice" data-demo hidden></p>
      ${input('code', say('site.signIn.code'), 'inputmode="numeric" autocomplete="one-time-code"')}
      ${FORM_ERROR}
      <p class="actions">
        <button class="button">${say('site.signIn.enter')}</button>
        <button class="button ghost" type="button" data-back>${say('site.signIn.back')}</button>
      </p>
    </form>
    <form class="signed-in" data-step="member" hidden>
      <span
        >${say('site.signIn.signedInAs').replace('<email/>', '<strong data-email></strong>')}</span
      >
      <button class="button ghost">${say('site.signIn.signOut')}</button>
      ${FORM_ERROR}
    </form>
    <div data-content hidden>${content}</div>
  </div>`;
