// Stand-ins for native modules that bring no mock of their own. Tests steer them as jest.fn()s.
import { createHash } from 'node:crypto';

const keychain = new Map();

export const secureStore = {
  getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
};

export const cryptography = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomValues: (bytes) => crypto.getRandomValues(bytes),
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};

/** As on a phone whose store knows nothing. */
export const ageRange = {
  isEligibleForAgeFeaturesAsync: jest.fn(async () => null),
  requestAgeSignalsAccessAsync: jest.fn(async () => null),
  requestAgeRangeAsync: jest.fn(async () => ({ lowerBound: 18, upperBound: null })),
};

// As strict as Android's, which cannot be prepared twice.
const recorder = {
  uri: null,
  isPrepared: false,
  isRecording: false,
  async prepareToRecordAsync() {
    if (recorder.isPrepared) throw new Error('AudioRecorder has already been prepared.');
    recorder.isPrepared = true;
  },
  record: jest.fn(() => (recorder.isRecording = true)),
  stop: async () => void Object.assign(recorder, { isPrepared: false, isRecording: false }),
};

export const audio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: jest.fn(() => recorder),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
};

/** "Re-encodes" a picture by handing back the same file. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({
        width: 800,
        height: 1000,
        release: jest.fn(),
        saveAsync: async () => ({ uri }),
      }),
    })),
  },
};

export const datePicker = {
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
};

export const localization = {
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', measurementSystem: 'us' },
  ]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
};

const tapListeners = new Set();

/** `tray` holds what is on show, and `tap()` taps it. Permission is granted unless a test says otherwise. */
export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  tray: new Map(),
  lastTap: null,
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setBadgeCountAsync: jest.fn(async () => true),
  scheduleNotificationAsync: jest.fn(async (it) => void notifications.tray.set(it.identifier, it)),
  dismissNotificationAsync: async (identifier) => void notifications.tray.delete(identifier),
  getLastNotificationResponse: () => notifications.lastTap,
  clearLastNotificationResponse: () => void (notifications.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  tap() {
    const [request] = notifications.tray.values();
    notifications.tray.clear();
    notifications.lastTap = { notification: { request } };
    tapListeners.forEach((listener) => listener(notifications.lastTap));
  },
};

const tasks = new Map();

/** Both expo-task-manager and expo-background-task. `run()` does what the system would. */
export const backgroundTasks = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registered: new Set(),
  defineTask: (name, task) => void tasks.set(name, task),
  registerTaskAsync: async (name) => void backgroundTasks.registered.add(name),
  unregisterTaskAsync: async (name) => void backgroundTasks.registered.delete(name),
  run: () => Promise.all([...backgroundTasks.registered].map((name) => tasks.get(name)())),
};
