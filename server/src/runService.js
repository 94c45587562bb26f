import { createAdapters } from './adapters/createAdapters.js';
import { isFfmpegInstalled } from './adapters/ffmpegVideoProcessor.js';
import { readConfig } from './config.js';
import { runCommand } from './runCommand.js';

// Below the 30 s after which common supervisors send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

// The listeners stay, because npm and a terminal can each deliver the same signal.
const waitForStopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Runs `start({config, adapters})` until SIGINT or SIGTERM, then calls its `stop` and exits. */
export const runService = ({ env, start, readyMessage }) =>
  runCommand(async () => {
    const config = readConfig(env);
    if (!(await isFfmpegInstalled())) throw new Error('ffmpeg and ffprobe must be on the PATH');
    const adapters = createAdapters(config);
    const { logger } = adapters;
    process.on('exit', () => logger.flush());
    const { port, stop } = await start({ config, adapters });

    const stopSignal = waitForStopSignal();
    logger.info({ port }, readyMessage);
    logger.info({ signal: await stopSignal }, 'shutting down');

    setTimeout(() => {
      logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit();
  });
