import { deviceGateways } from '../src/gateways';
import { createCipher } from '../src/gateways/cipher';
import { createDeviceMemory } from '../src/gateways/deviceMemory';
import { createStorage } from '../src/gateways/storage';
import { entryApi } from '../src/store/api/entry';
import { createStore } from '../src/store/device/createStore';
import { ROWS } from '../src/store/session/storageKeys';

const running = new Set();

// Screens go first: left mounted, they would ask a stopped store for their data again.
function endApp(phone) {
  phone.unmount?.();
  phone.store?.stop();
  phone.unmount = null;
  running.delete(phone);
}

afterEach(() => running.forEach(endApp));

/** AsyncStorage over a Map, so that each phone of a test has a disk of its own. */
const diskOver = (rows) => ({
  getAllKeys: async () => [...rows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
  setItem: async (key, text) => void rows.set(key, text),
  removeItem: async (key) => void rows.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
});

/**
 * A phone whose disk and keychain outlive its app, signed in as `member` if one is given.
 * `launch()` ends the app as the system would, with no warning, and starts the real store anew.
 */
export function createPhone(serverUrl, member) {
  const listeners = {};
  const watch = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };

  const vaultOf = (name) => ({
    read: async () => phone[name],
    write: async (text) => void (phone[name] = text),
    clear: async () => void (phone[name] = null),
  });

  const phone = {
    serverUrl,
    rows: new Map(member ? [[`lld.${ROWS.session}`, '"member"']] : []),
    token: member?.token ?? null,
    memory: null,
    key: null,
    store: null,
    setNetwork: (connected) => listeners.network?.(connected),
    setInFront: (inFront) => listeners.foreground(inFront),

    /** The rows, decrypted, by their names in ROWS. */
    stored: () =>
      createStorage(
        diskOver(new Map(phone.rows)),
        createCipher({ read: async () => phone.key }),
      ).readAll(),

    /** `adapt(gateways)` may return replacements for some of them. */
    async launch(adapt) {
      endApp(phone);
      // The turn under way finishes. What the ended app would write later never reaches the disk.
      await new Promise((resolve) => setTimeout(resolve));
      phone.rows = new Map(phone.rows);
      phone.disk = diskOver(phone.rows);
      const gateways = {
        ...deviceGateways(serverUrl),
        storage: createStorage(phone.disk, createCipher(vaultOf('key'))),
        tokenVault: vaultOf('token'),
        memory: createDeviceMemory(vaultOf('memory')),
        watchNetwork: watch('network'),
        watchForeground: watch('foreground'),
      };
      phone.store = createStore({ ...gateways, ...adapt?.(gateways) });
      running.add(phone);
      await phone.store.ready;
      return phone.store;
    },
  };
  return phone;
}

export async function signIn(world, { store }, email) {
  await store.dispatch(entryApi.endpoints.requestCode.initiate({ email }));
  const code = await world.codeFor(email);
  await store.dispatch(entryApi.endpoints.verifyCode.initiate({ email, code }));
}
