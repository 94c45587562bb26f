import { createAdapters } from './adapters/createAdapters.js';
import { isFfmpegInstalled } from './adapters/ffmpegVideoProcessor.js';
import { readConfig } from './config.js';
import { runCommand } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  if (!(await isFfmpegInstalled())) throw new Error('ffmpeg and ffprobe must be on the PATH');
  const adapters = createAdapters(config);
  const server = await startServer({ config, adapters });
  adapters.logger.info({ port: server.port }, 'server listening');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
});
