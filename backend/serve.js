import { environment, readConfig } from './app/config.js';
import { closeOnSignal, runProgram } from './app/program.js';
import { startServer } from './app/wiring.js';

await runProgram(async () => {
  const config = readConfig(environment());
  const server = await startServer(config);
  closeOnSignal(server);
  console.log(`Left Leaning Dating is running at ${server.url}`);
  if (!config.smtp) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
});
