// A browser reaches a closed page only through its maker's push service, so here there is only mail.
const nothing = async () => {};

export const localNotifications = {
  permission: async () => 'unavailable',
  startChecks: nothing,
  stopChecks: nothing,
  showCount: nothing,

  /** A mail's link counts as a tap. It stays in the address, through a sign-in, until it is heard. */
  watchTaps(listener) {
    const { history, location } = window;
    if (new URLSearchParams(location.search).has('waiting')) {
      history.replaceState(history.state, '', location.pathname);
      listener({});
    }
    return () => {};
  },
};
