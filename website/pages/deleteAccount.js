import { html } from '../markup.js';
import { FORM_ERROR, input, memberGate } from './forms.js';
import { chapter, prosePage } from './prose.js';

export function deleteAccount(tools) {
  const { t, say, ifContact, bullets } = tools;
  const word = t('settings.deletion.word');
  const form = html`<form
    class="panel"
    id="deletion"
    data-word="${word}"
    data-wrong="${say('fields.confirmWord', { word })}"
    novalidate
  >
    <h2>${say('site.deletion.confirm')}</h2>
    ${input('confirm', say('settings.deletion.type', { word }), 'autocomplete="off" autocapitalize="characters" spellcheck="false"')}
    ${FORM_ERROR}
    <button class="button danger">${say('settings.deletion.button')}</button>
  </form>`;
  const copy = html`<form class="panel" id="export">
    <p>${say('settings.account.exportHint')}</p>
    ${FORM_ERROR}
    <button class="button ghost">${say('settings.account.export')}</button>
  </form>`;
  const body = html`${chapter(tools, 'site.deletion.erased')}
    ${chapter(tools, 'site.deletion.stays', bullets('site.deletion.stays.list'))}
    <p>${say('site.deletion.more')}</p>
    ${memberGate(tools, say('site.deletion.signIn'), html`${copy}${form}`)}
    <p class="notice" id="deleted" tabindex="-1" hidden>${say('site.deletion.done')}</p>
    <p>${ifContact('site.deletion.lostMail')}</p>`;
  return { ...prosePage(tools, 'site.deletion', body), script: 'deleteAccount' };
}
