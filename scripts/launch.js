// The package's command line, from a checkout: sets up what the command needs, then hands over.
import { setUp } from './setup.js';
import { giveUp } from './steps.js';

await setUp({ web: ['demo', 'serve'].includes(process.argv[2]) }).catch(giveUp);
await import('../bin/left-leaning-dating.js');
