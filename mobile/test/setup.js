// Stands in for what only a phone has. Everything else in a test is the real thing.
import { configure } from '@testing-library/react-native';
import { performance as nodePerformance } from 'node:perf_hooks';
import { format } from 'node:util';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { WebSocket } from 'ws';
import { startLanguage } from '../src/language';
import { UploadRequest } from './uploadRequest';

Object.assign(globalThis, { WebSocket, FormData: PhoneFormData, XMLHttpRequest: UploadRequest });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-secure-store', () => require('./phoneParts').secureStore);
jest.mock('expo-crypto', () => ({
  ...require('./phoneParts').cryptography,
  ...require('./discreetParts').aes,
}));
jest.mock('expo-local-authentication', () => require('./discreetParts').localAuthentication);
jest.mock('expo-screen-capture', () => require('./discreetParts').screenCapture);
jest.mock('expo-alternate-app-icons', () => require('./discreetParts').appIcons);
jest.mock('expo-navigation-bar', () => require('./discreetParts').navigationBar);
jest.mock('expo-age-range', () => require('./phoneParts').ageRange);
jest.mock('expo-localization', () => require('./phoneParts').localization);
jest.mock('expo-audio', () => require('./phoneParts').audio);
jest.mock('expo-notifications', () => require('./phoneParts').notifications);
jest.mock('expo-background-task', () => require('./phoneParts').backgroundTasks);
jest.mock('expo-task-manager', () => require('./phoneParts').backgroundTasks);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./phoneParts').imageManipulator);
jest.mock('@react-native-community/datetimepicker', () => require('./phoneParts').datePicker);

// Rendering costs twice as much where React takes a stack of 100 frames for every element, and each
// reading of its clock is recorded by a mock.
Error.stackTraceLimit = 12;
performance.now = () => nodePerformance.now();

configure({ asyncUtilTimeout: 20_000 });

let complaints;

beforeEach(startLanguage);

beforeEach(() => {
  // Screens answer a real server whenever it speaks, which no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  }
  jest.spyOn(console, 'info').mockImplementation(() => {});
});

afterEach(() => {
  if (complaints.length) throw new Error(`The console got:\n${complaints.join('\n')}`);
});
