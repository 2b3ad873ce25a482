import { html } from '../markup.js';
import { chapter, prosePage, whoRunsIt } from './prose.js';

export function privacy(tools) {
  const { say, ifContact, bullets, terms: list } = tools;
  return prosePage(
    tools,
    'site.privacy',
    html` <p class="notice">${say('site.privacy.promise')}</p>
      ${chapter(tools, 'site.privacy.responsible', whoRunsIt(tools))}
      ${chapter(tools, 'site.privacy.stored', list('site.privacy.stored.list'))}
      <p>${say('site.privacy.consent')}</p>
      ${chapter(tools, 'site.privacy.seen', bullets('site.privacy.seen.list'))}
      ${chapter(tools, 'site.privacy.location')} ${chapter(tools, 'site.privacy.photos')}
      <h2 id="keeping">${say('site.privacy.kept.title')}</h2>
      ${list('site.privacy.kept.list')} ${chapter(tools, 'site.privacy.devices')}
      ${chapter(tools, 'site.privacy.choices')}
      <p>${ifContact('site.privacy.requests')} ${say('site.privacy.authority')}</p>`,
  );
}

export function terms(tools) {
  const { say, bullets } = tools;
  return prosePage(
    tools,
    'site.terms',
    html` <section class="panel" id="values">
        ${chapter(tools, 'site.terms.values')} ${bullets('site.terms.values.list')}
      </section>
      ${chapter(tools, 'site.terms.joining')}
      ${chapter(tools, 'site.terms.forbidden', bullets('site.terms.forbidden.list'))}
      ${['posts', 'moderation', 'safety', 'leaving', 'service'].map((name) => chapter(tools, `site.terms.${name}`))}
      <h2>${say('site.terms.questions')}</h2>
      ${whoRunsIt(tools)}`,
  );
}

export function childSafety(tools) {
  const { say, ifContact, bullets } = tools;
  return prosePage(
    tools,
    'site.safety',
    html` <p class="notice">${say('site.safety.emergency')}</p>
      ${chapter(tools, 'site.safety.forbidden')}
      ${chapter(tools, 'site.safety.measures', bullets('site.safety.measures.list'))}
      <p>${say('site.safety.limits')}</p>
      <h2>${say('site.safety.reporting')}</h2>
      <p>
        ${say('site.safety.inApp', { reason: tools.t('reportReasons.underage') })}
        ${ifContact('site.safety.withoutAccount')} ${say('site.safety.noCopies')}
      </p>
      <p>${say('site.safety.police')}</p>
      ${chapter(tools, 'site.safety.response')}
      ${chapter(tools, 'site.safety.contact', whoRunsIt(tools))}`,
  );
}
