import { html } from '../markup.js';

export function landing({ say, link, each }) {
  const point = (kind) => (key) =>
    `<li class="${kind}"><h3>${say(`${key}.title`)}</h3><p>${say(`${key}.text`)}</p></li>`;
  const main = html`<main>
    <section class="hero">
      <div class="wrap hero-row">
        <div>
          <p class="tag">${say('site.landing.adults')}</p>
          <h1>${say('site.landing.headline')}</h1>
          <p class="lead">${say('site.landing.lead')}</p>
          <p class="actions">
            <a class="button" href="/">${say('site.frame.openApp')}</a>
            <a class="button secondary" href="#how">${say('site.landing.how')}</a>
          </p>
        </div>
        <div class="deck" role="img" aria-label="${say('site.landing.picture')}">
          <div class="card back">
            <img src="images/card-back.webp" alt="" width="600" height="800" />
          </div>
          <div class="card front">
            <img src="images/card-front.webp" alt="" width="600" height="800" />
            <span class="stamp">${say('site.landing.stamp')}</span>
            <div class="caption">
              <strong>Noor, 31</strong><span>${say('site.landing.caption')}</span>
            </div>
          </div>
        </div>
      </div>
    </section>
    <section class="wrap band" id="how">
      <h2>${say('site.landing.stepsTitle')}</h2>
      <ol class="steps">
        ${each('site.landing.steps', point('panel'))}
      </ol>
      <p class="notice">${say('site.landing.consent')}</p>
    </section>
    <section class="wrap band">
      <h2>${say('site.landing.pointsTitle')}</h2>
      <ul class="points">
        ${each('site.landing.points', point('point'))}
      </ul>
    </section>
    <section class="wrap band">
      <div class="invitation">
        <div>
          <h2>${say('site.landing.ideasTitle')}</h2>
          <p>${say('site.landing.ideasText')}</p>
        </div>
        <a class="button secondary" href="${link('ideas')}">${say('site.landing.ideasButton')}</a>
      </div>
    </section>
  </main>`;
  return { description: say('site.landing.description'), style: 'landing', main };
}
