// The package's command line, from a checkout: sets up what the command needs, then hands over.
import { setUp } from './setup.js';
import { giveUp } from './steps.js';

// npm passes a signal on only to the shell in between, whose end would leave the server running.
const parent = process.ppid;
if (process.env.npm_lifecycle_event) {
  setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 250).unref();
}

await setUp({ web: ['demo', 'serve'].includes(process.argv[2]) }).catch(giveUp);
await import('../bin/left-leaning-dating.js');
