import { APP_NAME, LANGUAGES, languageName } from '@left-leaning-dating/rules';
import { html, RAW } from './markup.js';

const THEMES = ['system', 'light', 'dark'];

function choices({ say, language }, name) {
  const languageLink = (tag) =>
    html`<a
      href="${name}.html?lang=${tag}"
      lang="${tag}"
      ${tag === language && 'aria-current="true"'}
      >${languageName(tag)}</a
    >`;
  return html`<div class="choices">
    <nav aria-label="${say('language.title')}">${LANGUAGES.map(languageLink)}</nav>
    <label>
      ${say('site.frame.theme')}
      <select id="theme">
        ${THEMES.map((id) => `<option value="${id}">${say(`site.frame.themes.${id}`)}</option>`)}
      </select>
    </label>
  </div>`;
}

/** The scripts' own words, as data that no browser runs. */
const scriptWords = ({ t }) => JSON.stringify(t('site.scripts', RAW)).replaceAll('<', '\\u003c');

/** The head, header and footer around the page called `name`. */
export function layout(tools, name, { title, description, style, script, main }) {
  const { say, link, language, ifContact } = tools;
  const to = (page, key) =>
    html`<a href="${link(page)}" ${page === name && 'aria-current="page"'}>${say(key)}</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title && `${title} · `}${APP_NAME}</title>
        <meta name="description" content="${description}" />
        <link rel="icon" href="images/logo.svg" />
        <link rel="stylesheet" href="styles/site.css" />
        ${style && `<link rel="stylesheet" href="styles/${style}.css" />`}
        <script src="scripts/theme.js"></script>
        ${script && `<script type="application/json" id="words">${scriptWords(tools)}</script>`}
        ${script && `<script type="module" src="scripts/${script}.js"></script>`}
      </head>
      <body>
        <header>
          <div class="wrap bar">
            <a class="brand" href="${link('index')}">
              <img src="images/logo.svg" alt="" width="40" height="40" />${APP_NAME}
            </a>
            <nav aria-label="${say('site.frame.main')}">
              ${to('ideas', 'site.ideas.title')}<a href="/">${say('site.frame.openApp')}</a>
            </nav>
          </div>
        </header>
        ${main}
        <footer>
          <div class="wrap bar">
            <nav aria-label="${say('site.frame.policies')}">
              ${to('privacy', 'site.privacy.title')} ${to('terms', 'site.terms.title')}
              ${to('child-safety', 'site.safety.title')}
              ${to('delete-account', 'site.frame.deleteAccount')}
            </nav>
            <p>${say('site.frame.runBy')} ${ifContact('site.frame.writeTo')}</p>
            ${choices(tools, name)}
          </div>
        </footer>
      </body>
    </html>`;
}
