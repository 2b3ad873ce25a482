import { Platform } from 'react-native';

const LOCAL_SERVER = 'http://localhost:3000';

// A released web build is served by the server itself; Expo's development server is not it.
const defaultServer = Platform.OS === 'web' && !__DEV__ ? globalThis.location.origin : LOCAL_SERVER;

export const env = {
  serverUrl: (process.env.EXPO_PUBLIC_SERVER_URL?.trim() || defaultServer).replace(/\/+$/, ''),
};
