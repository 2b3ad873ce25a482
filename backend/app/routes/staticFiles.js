import fastifyStatic from '@fastify/static';

/** The app's web build at `/`, and the website under `/site/`. */
export function pageRoutes(app, { webDir, siteDir }) {
  const shared = {
    decorateReply: false,
    schemaHide: true,
    dotfiles: 'ignore',
    suppressWarning: true,
  };
  app.register(fastifyStatic, { ...shared, root: siteDir, prefix: '/site', redirect: true });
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
