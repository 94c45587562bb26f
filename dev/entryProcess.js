import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

export const getEntryPath = (entryName) =>
  createRequire(import.meta.url).resolve(`@guzhi/server/src/${entryName}.js`);

/** Runs a production entry. With `isDiskFull`, a file size limit of 0 fails each of its writes. */
export const spawnEntryProcess = (entryName, { env, isDiskFull }) => {
  const script = `${isDiskFull ? 'ulimit -f 0 &&' : ''} exec "$0" "$1"`;
  const child = spawn('sh', ['-c', script, process.execPath, getEntryPath(entryName)], { env });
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
        exit.then((status) => reject(new Error(`${entryName} exited with status ${status}`)));
      }),
    getResidentMegabytes: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', child.pid])) / 1024,
    /** Resolves to the exit code, or to the name of the signal that ended the process. */
    kill: (signal) => {
      child.kill(signal);
      return exit;
    },
  };
};
