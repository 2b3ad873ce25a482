// The real server, without the allowances that would turn a burst of work into refusals.
import { readConfig } from '../../backend/app/config.js';
import { DEFAULT_LIMITS } from '../../backend/app/services/common/rateLimits.js';
import { startServer } from '../../backend/app/wiring.js';

const limits = Object.fromEntries(Object.keys(DEFAULT_LIMITS).map((name) => [name, 1e9]));
console.log((await startServer(readConfig(process.env), { limits })).url);
