import { runService } from './runService.js';
import { startServer } from './startServer.js';

await runService({ env: process.env, start: startServer, readyMessage: 'server listening' });
