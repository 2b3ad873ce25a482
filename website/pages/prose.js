import { html } from '../markup.js';

/** A page of text. Its section of the catalogue has its `title`, `description` and `lead`. */
export function prosePage({ say }, section, body) {
  const title = say(`${section}.title`);
  const main = html`<main class="wrap page prose">
    <h1>${title}</h1>
    <p class="lead">${say(`${section}.lead`)}</p>
    ${body}
  </main>`;
  return { title, description: say(`${section}.description`), main };
}

/** A heading over `body`, or else over the paragraphs of the section's `text`. */
export const chapter = ({ say, paragraphs }, section, body) =>
  html`<h2>${say(`${section}.title`)}</h2>
    ${body ?? paragraphs(`${section}.text`)}`;

/** Who runs the service, and where to write, or that nobody has said where. */
export const whoRunsIt = ({ say, ifContact }) =>
  `<p>${say('site.frame.runBy')} ${ifContact('site.frame.writeTo') || say('site.frame.noContact')}</p>`;
