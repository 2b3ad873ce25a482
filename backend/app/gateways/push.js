import { pathToFileURL } from 'node:url';
import { SetupError } from '../errors.js';

/**
 * The operator's PushGateway: a module that exports `send(userId, {kind, matchId}, {devices, log, signal})`,
 * where `devices()` resolves to the member's `[{pushToken, platform}]`.
 */
export async function operatorPush(file) {
  const gateway = await import(pathToFileURL(file)).catch((error) => {
    throw new SetupError(
      `PUSH_GATEWAY (${file}) could not be loaded: ${error.message.split('\n')[0]}`,
    );
  });
  if (typeof gateway.send !== 'function')
    throw new SetupError(`PUSH_GATEWAY (${file}) must export a function named send.`);
  return gateway;
}
