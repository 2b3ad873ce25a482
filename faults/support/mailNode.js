// The real server, on a clock that its parent sets. It answers each time once it has sent all that it can.
import { readConfig } from '../../backend/app/config.js';
import { startServer } from '../../backend/app/wiring.js';

let now = 0;
const { app } = await startServer(readConfig(process.env), {
  clock: { now: () => now },
  limits: { mailsASecond: 1e6 },
});

process.on('disconnect', () => process.exit());
process.on('message', async (time) => {
  now = time;
  await app.jobs.runAll();
  process.send('done');
});
process.send('ready');
