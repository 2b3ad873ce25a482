import { DECISION_REASONS, IDEA_STATUSES, REPORT_REASONS } from '@left-leaning-dating/rules';
import { html } from '../markup.js';
import { FORM_ERROR, input, memberGate, options, select, textarea } from './forms.js';

const board = ({ say }) =>
  html`<p class="notice" id="suspended" hidden>${say('site.ideas.suspended')}</p>
    <p class="notice" id="no-profile" hidden>${say('site.ideas.needsProfile')}</p>
    <div class="board" id="board">
      <form class="panel" id="new-idea" aria-labelledby="suggest" novalidate>
        <h2 id="suggest">${say('site.ideas.suggest')}</h2>
        ${input('title', say('site.ideas.titleField'), 'autocomplete="off"')}
        ${textarea('text', say('site.ideas.details'))} ${FORM_ERROR}
        <button class="button">${say('site.ideas.add')}</button>
        <p class="done" id="added" role="status"></p>
      </form>
      <section aria-label="${say('site.ideas.list')}">
        <ol class="ideas" id="ideas"></ol>
        <p class="notice" id="empty" hidden>${say('site.ideas.empty')}</p>
        <form id="more">
          ${FORM_ERROR}
          <button class="button secondary">${say('site.ideas.load')}</button>
        </form>
      </section>
    </div>`;

const row = ({ say }) =>
  html`<template id="idea">
    <li class="panel idea">
      <form class="voting">
        <button class="vote"><span class="count"></span></button>
      </form>
      <div class="words">
        <h2></h2>
        <p class="text"></p>
        <span class="tag"></span>
        <p class="author"></p>
        <form class="staff" hidden>
          <select name="status">
            ${options(IDEA_STATUSES, (id) => say(`site.ideas.statuses.${id}`))}
          </select>
          <button class="button secondary">${say('site.ideas.setStatus')}</button>
        </form>
        <button class="button ghost flag" type="button"></button>
        <p class="done" role="status"></p>
        <p class="error" role="alert"></p>
      </div>
    </li>
  </template>`;

/** Asks for a reason and a note before something is done about one idea. */
function reasonDialog({ say }, kind, reasons) {
  const choices = `<option value="">${say('controls.choose')}</option>${reasons}`;
  return html`<dialog class="panel" id="${kind}" aria-modal="true" aria-labelledby="${kind}-title">
    <form novalidate>
      <h2 id="${kind}-title">${say(`site.ideas.${kind}.title`)}</h2>
      <p data-idea></p>
      <p>${say(`site.ideas.${kind}.text`)}</p>
      ${select('reason', say('site.ideas.reason'), choices, kind)}
      ${textarea('note', say(`site.ideas.${kind}.note`), kind)} ${FORM_ERROR}
      <p class="actions">
        <button class="button">${say(`site.ideas.${kind}.send`)}</button>
        <button class="button ghost" type="button" data-close>${say('common.cancel')}</button>
      </p>
    </form>
  </dialog>`;
}

export function ideas(tools) {
  const { say } = tools;
  const title = say('site.ideas.title');
  const reportReasons = options(REPORT_REASONS, (id) => say(`reportReasons.${id}`));
  const staffReasons = options(DECISION_REASONS, (id) => say(`decisionReasons.${id}.label`));
  const main = html`<main class="wrap page">
      <h1>${title}</h1>
      <p class="lead">${say('site.ideas.lead')}</p>
      ${memberGate(tools, say('site.ideas.signIn'), board(tools))}
      ${reasonDialog(tools, 'report', reportReasons)}
      ${reasonDialog(tools, 'suspend', staffReasons)}
    </main>
    ${row(tools)}`;
  return {
    title,
    description: say('site.ideas.description'),
    style: 'ideas',
    script: 'ideas',
    main,
  };
}
