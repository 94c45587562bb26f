import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the server of one test run, and publishes its addresses in the environment that the
 * runner's workers inherit. Resolves to the function that stops it.
 */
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
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DEV_TOOLS_URL = devToolsUrl;

  return async () => {
    child.kill();
    await exit;
  };
};
