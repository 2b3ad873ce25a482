import { env } from '../env';
import { storeSaysMinor } from './ageSignal';
import { createDeviceMemory } from './deviceMemory';
import { sha256 } from './digest';
import { wipeFiles } from './files';
import { watchForeground } from './foreground';
import { createHttp } from './http';
import { newId } from './ids';
import { watchNetwork } from './network';
import { pictureCache } from './pictureCache';
import { localPush } from './push';
import { openSocket } from './socket';
import { createStorage } from './storage';
import { tokenVault } from './token';

/** Everything that the store needs from outside. */
export const deviceGateways = (serverUrl = env.serverUrl) => ({
  http: createHttp(serverUrl),
  openSocket: (options) => openSocket({ serverUrl, ...options }),
  createPush: localPush,
  storage: createStorage(),
  tokenVault,
  memory: createDeviceMemory(),
  wipeFiles,
  pictureCache,
  watchNetwork,
  watchForeground,
  newId,
  sha256,
  storeSaysMinor,
});
