// Choices that belong to the device and not to whoever is signed in. Their rows lie outside the
// session's storage, so signing out leaves them. Nothing about a member may be kept here.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

/** A value that components can follow with `useValue()`. */
export function watched(value) {
  const listeners = new Set();
  const get = () => value;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function set(next) {
    value = next;
    listeners.forEach((listener) => listener());
  }

  return { get, set, subscribe, useValue: () => useSyncExternalStore(subscribe, get) };
}

/**
 * One of `choices`, or null where none was made. It is undefined until `load()` has read it, and
 * `set()` takes effect at once and resolves when it is on the disk.
 */
export function deviceSetting(name, choices) {
  const row = `device.${name}`;
  const setting = watched(undefined);
  return {
    ...setting,
    async load() {
      const kept = await AsyncStorage.getItem(row).catch(() => null);
      setting.set(choices.find((choice) => String(choice) === kept) ?? null);
      return setting.get();
    },
    set(choice) {
      setting.set(choice);
      return choice === null
        ? AsyncStorage.removeItem(row)
        : AsyncStorage.setItem(row, String(choice));
    },
  };
}
