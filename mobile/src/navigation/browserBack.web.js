// React Navigation's linking would write screens and people's ids into the address and the
// browser's history. These entries hold only a depth, and the address never changes.

const historyDepth = () => window.history.state?.depth ?? 0;

/** How many times the navigator can go back: once a screen, and from any tab to the first. */
function depthOf({ index, routes }) {
  return index + (routes[0].state?.index ? 1 : 0);
}

/** Has the browser's Back button go back one screen. Returns the function that stops it. */
export function followBrowserBack(navigation) {
  let depth = historyDepth();

  // Entries that the app's own Back leaves behind are used again.
  function keepEnoughEntries() {
    const state = navigation.isReady() && navigation.getRootState();
    while (state && depth < depthOf(state)) window.history.pushState({ depth: ++depth }, '');
  }

  function onTravel() {
    const backwards = historyDepth() < depth;
    depth = historyDepth();
    if (!backwards) return;
    if (!navigation.canGoBack()) return window.history.go(-depth - 1);
    navigation.goBack();
    // A screen with unsaved edits may have stayed.
    keepEnoughEntries();
  }

  window.addEventListener('popstate', onTravel);
  const stopListening = navigation.addListener('state', keepEnoughEntries);
  return () => {
    window.removeEventListener('popstate', onTravel);
    stopListening();
  };
}
