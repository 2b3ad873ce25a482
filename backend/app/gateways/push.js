import { pathToFileURL } from 'node:url';
import { FRAMES } from '@left-leaning-dating/rules';
import { SetupError } from '../errors.js';

/**
 * The local PushGateway: a banner on each of the member's open sockets. It queues nothing.
 * `send` is given the member's id, `{kind, matchId}`, and `{devices, log}`, where `devices()`
 * resolves to the member's `[{pushToken, platform}]`.
 */
export const localPush = ({ db, events }) => ({
  async send(userId, payload, { log }) {
    log.info({ kind: payload.kind }, 'push');
    await events.publish(db, { to: [userId], frame: { type: FRAMES.push, payload } });
  },
});

/** The operator's own gateway, a module that exports `send`, beside the local one. */
export async function withOperatorPush(local, file) {
  const gateway = await import(pathToFileURL(file)).catch((error) => {
    throw new SetupError(
      `PUSH_GATEWAY (${file}) could not be loaded: ${error.message.split('\n')[0]}`,
    );
  });
  if (typeof gateway.send !== 'function')
    throw new SetupError(`PUSH_GATEWAY (${file}) must export a function named send.`);
  return { send: (...push) => Promise.all([local.send(...push), gateway.send(...push)]) };
}
