// The page behind a link in a mail. Like the mail, it does not say what this service is.
import { languageOf, translatorFor } from '../languages.js';
import { byId } from './inputs.js';

const STYLE = `
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 28rem; margin: 15vh auto; padding: 0 20px; overflow-wrap: break-word; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  button { min-height: 48px; padding: 8px 24px; border: 0; border-radius: 10px; font: inherit;
    font-weight: 600; color: Canvas; background: CanvasText; cursor: pointer; }`;

/** Holds only the catalogue's words, and nothing from the request. */
function sendPage(request, reply, words, state) {
  const language = languageOf(request);
  const t = translatorFor(language);
  const title = words(t, `${state}.title`);
  const form = `<form method="post"><button>${words(t, 'button')}</button></form>`;
  return reply.code(state === 'unknown' ? 404 : 200).type('text/html; charset=utf-8')
    .send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main>
<h1>${title}</h1>
<p>${words(t, `${state}.text`)}</p>
${state === 'ask' ? form : ''}
</main>
</html>`);
}

/**
 * A plugin that shows one button while `isOpen(ctx, id)`, and does `act(ctx, id)` when it is pressed.
 * `words(t, key)` gives the button, and a title and a text for `ask`, `done` and `unknown`.
 */
export const linkPage =
  (path, { isOpen, act, words }) =>
  async (app, { ctx }) => {
    // RFC 8058 allows either encoding of a form, and the address alone says what is asked.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null));

    const options = { config: { access: 'visitor' }, schema: { hide: true, params: byId } };
    const answering = (work, state) => async (request, reply) =>
      sendPage(request, reply, words, (await work(ctx, request.params.id)) ? state : 'unknown');

    // Mail scanners follow links, so a GET changes nothing.
    app.get(path, options, answering(isOpen, 'ask'));
    app.post(path, options, answering(act, 'done'));
  };
