import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const ROOT_URL = new URL('..', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', ROOT_URL), 'utf8'));

/**
 * Runs an npm script's command without npm, so that a signal reaches the server itself.
 * With `isDiskFull`, a file size limit of 0 fails each of its writes.
 */
export const spawnEntryProcess = (scriptName, { env, isDiskFull }) => {
  const command = `${isDiskFull ? 'ulimit -f 0 &&' : ''} ${scripts[scriptName]}`;
  const child = spawn('sh', ['-c', command], { cwd: ROOT_URL, env });
  child.stderr.on('data', (chunk) => process.stderr.write(chunk));
  const logLines = createInterface({ input: child.stdout });
  const exit = once(child, 'close').then(([code, signal]) => code ?? signal);

  return {
    /** Resolves to the next log entry with this message. */
    waitForLogEntry: (message) =>
      new Promise((resolve, reject) => {
        logLines.on('line', (line) => {
          if (line.includes(`"msg":"${message}"`)) resolve(JSON.parse(line));
        });
        exit.then((status) => reject(new Error(`${scriptName} exited with status ${status}`)));
      }),
    closeLogPipe: () => child.stdout.destroy(),
    getResidentMegabytes: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', child.pid])) / 1024,
    /** Resolves to the exit code, or to the name of the signal that ended the process. */
    kill: (signal) => {
      child.kill(signal);
      return exit;
    },
  };
};
