import { runService } from './runService.js';
import { startWorker } from './startWorker.js';

// A worker opens no port, so it does not require PORT.
const env = { ...process.env, PORT: '0' };

await runService({ env, start: startWorker, readyMessage: 'worker started' });
