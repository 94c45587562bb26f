import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { spawnExpo } from '../expoCli.js';

const POLL_INTERVAL_MS = 200;

const isListening = (port) =>
  fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );

export const startMetro = (workspace, { port, flags, ...spawnOptions }) => {
  const child = spawnExpo(workspace, ['start', '--port', port, ...flags], spawnOptions);
  const exitCode = once(child, 'exit').then(([code]) => code ?? 1);
  return {
    exitCode,
    waitUntilListening: async () => {
      while (!(await isListening(port))) await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
    },
    stop: () => {
      child.kill();
      return exitCode;
    },
  };
};
