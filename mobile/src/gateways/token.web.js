// A browser has no keychain, and expo-secure-store throws in one.
const KEY = 'lld-token';

// Tabs share one storage, so they must share one session, or one member's queue could be sent as
// another. This fires only for a change that another tab made.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload());

export const vaultOf = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (text) => localStorage.setItem(key, text),
  clear: async () => localStorage.removeItem(key),
});

export const tokenVault = vaultOf(KEY);

export const memoryVault = vaultOf('device.memory');
