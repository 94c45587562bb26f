import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a server on a temporary database. `env` has the variables that backend.js reads. */
export const startServerProcess = async ({ hasSampleContent }) => {
  const child = fork(
    new URL('serverProcess.js', import.meta.url),
    hasSampleContent ? ['--sample-content'] : [],
  );
  const exit = once(child, 'exit');
  const { apiUrl, devToolsUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`the server process exited with code ${code}`)));
  });

  return {
    env: { E2E_API_URL: apiUrl, E2E_DEV_TOOLS_URL: devToolsUrl },
    stop: async () => {
      child.kill();
      await exit;
    },
  };
};
