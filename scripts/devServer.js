// The server of `npm run dev`: the demo, open to the web app on Expo's own port.
import { closeOnSignal, runProgram } from '../backend/app/program.js';
import { startDemo } from '../backend/demo/index.js';

const { PORT, APP_URL } = process.env;

await runProgram(async () => closeOnSignal(await startDemo({ port: PORT, appUrl: APP_URL })));
