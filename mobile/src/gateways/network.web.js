// In Chromium, NetInfo listens to `navigator.connection` only, which misses going offline.
export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, report));
  return () => events.forEach((name) => window.removeEventListener(name, report));
}
