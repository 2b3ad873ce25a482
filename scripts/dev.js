// The demo's server and the web app, each reloading when its code changes.
import { spawn } from 'node:child_process';
import { MOBILE, mobileTool } from './build.js';
import { setUp } from './setup.js';
import { giveUp, ROOT } from './steps.js';

const { PORT = '3000', APP_PORT = '8081' } = process.env;

await setUp({ web: false }).catch(giveUp);

const start = (args, cwd, env) =>
  spawn(process.execPath, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });

const children = [
  start(['--watch', '--watch-preserve-output', 'scripts/devServer.js'], ROOT, {
    PORT,
    APP_URL: `http://localhost:${APP_PORT}`,
  }),
  start([mobileTool('expo/bin/cli'), 'start', '--localhost', '--port', APP_PORT], MOBILE, {
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${PORT}`,
  }),
];

const stop = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
process.on('SIGINT', stop).on('SIGTERM', stop);
