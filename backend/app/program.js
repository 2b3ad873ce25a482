// What every command that runs a server does around it.
import { SECOND } from '@left-leaning-dating/rules';
import { SetupError } from './errors.js';

const SHUTDOWN_WAIT = 10 * SECOND;

/** Runs `main`. A fault that the operator can mend ends it with one sentence instead of a stack. */
export async function runProgram(main) {
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stdout.on('error', () => {});
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** On a signal, lets requests under way finish, but does not wait on a client for ever. */
export function closeOnSignal(server) {
  let closing;
  const stop = () => {
    setTimeout(() => process.exit(0), SHUTDOWN_WAIT);
    closing ??= server.close().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
