import fastifyStatic from '@fastify/static';
import { languageOfTag } from '@left-leaning-dating/rules';
import { PAGE_NAMES, renderPage } from '../../../website/index.js';
import { languageOf, translatorFor } from '../languages.js';

/** Serves the website's pages, each written once, in `?lang=` or else the browser's language. */
function sitePages({ operator }) {
  const written = new Map();
  return async (request, reply) => {
    const file = request.params['*'] || 'index.html';
    const name = PAGE_NAMES.find((page) => `${page}.html` === file);
    if (!name || request.routeOptions.url !== '/site/*') return undefined;
    const asked = languageOfTag(String(request.query.lang));
    const language = asked ?? languageOf(request);
    const chosen = Boolean(asked);
    const key = [name, language, chosen].join();
    if (!written.has(key))
      written.set(
        key,
        renderPage(name, { t: translatorFor(language), language, chosen, operator }),
      );
    return reply
      .type('text/html; charset=utf-8')
      .headers({ vary: 'accept-language', 'cache-control': 'no-cache' })
      .send(written.get(key));
  };
}

/** The app's web build at `/`, and the website under `/site/`. */
export function pageRoutes(app, config) {
  const { webDir, siteDir } = config;
  const shared = {
    decorateReply: false,
    schemaHide: true,
    dotfiles: 'ignore',
    suppressWarning: true,
  };
  app.register(async (site) => {
    site.addHook('preHandler', sitePages(config));
    await site.register(fastifyStatic, {
      ...shared,
      root: siteDir,
      prefix: '/site',
      redirect: true,
    });
  });
  app.register(fastifyStatic, {
    ...shared,
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    // Expo puts a hash of the content in the name of every script and asset.
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        /[0-9a-f]{32}/.test(file.slice(webDir.length)) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
