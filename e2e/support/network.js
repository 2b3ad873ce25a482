/** The next such request reaches the server, and its answer never reaches the page. */
export function loseNextAnswer(page, method, path) {
  let lost = false;
  return page.route(`**${path}`, (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    return route.fetch().then(() => route.abort());
  });
}
