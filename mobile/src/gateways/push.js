import { Platform } from 'react-native';
import { newId } from './ids';
import { localNotifications } from './localNotifications';

/**
 * The local PushGateway: pushes come down the socket and become banners, and a closed app asks for
 * them now and then. docs/notifications.md shows how to put a real service in its place.
 */
export function localPush({ request, onPush }) {
  return {
    /** The address of this device. `previous` is the one that this session last registered. */
    deviceToken: async (previous) => previous ?? `local-${newId()}`,

    register: (pushToken) =>
      request({ method: 'PUT', path: '/devices', body: { pushToken, platform: Platform.OS } }),

    /** The server forgets the token with the session, and there is no service to tell. */
    unregister: localNotifications.stopChecks,

    /** A `push` frame from the socket. */
    receive(payload) {
      if (__DEV__) console.info(`Push: ${payload.kind}`);
      onPush(payload);
    },
  };
}
