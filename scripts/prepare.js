// npm runs this before packing and on an install from git, since the package carries the web app.
import { buildWeb } from './build.js';
import { installPackages } from './install.js';
import { giveUp } from './steps.js';

// `npm pack` may be the first command in a bare clone. An install must not start another.
if (['pack', 'publish'].includes(process.env.npm_command)) await installPackages().catch(giveUp);
await buildWeb().catch(giveUp);
