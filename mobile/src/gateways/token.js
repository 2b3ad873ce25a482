import * as SecureStore from 'expo-secure-store';

// This device only: a backup restored to another phone must not be signed in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vaultOf = (key) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (text) => SecureStore.setItemAsync(key, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

export const tokenVault = vaultOf('lld-token');

export const memoryVault = vaultOf('device.memory');
