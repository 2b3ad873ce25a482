// A browser has no keychain, and expo-secure-store throws in one.
const KEY = 'lld-token';

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
