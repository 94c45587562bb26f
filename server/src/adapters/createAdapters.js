import { createDatabase, createPool } from '../db/connection.js';
import { createAppleIdentityProvider } from './appleIdentityProvider.js';
import { createDirectoryStorage } from './directoryStorage.js';
import { ffmpegVideoProcessor } from './ffmpegVideoProcessor.js';
import { createGoogleIdentityProvider } from './googleIdentityProvider.js';
import { createBufferedOutput, createLogger } from './logger.js';
import { createS3Storage } from './s3Storage.js';
import { createSmtpMailer } from './smtpMailer.js';

export const createAdapters = (config) => {
  const logger = createLogger(config.logLevel, createBufferedOutput(process.stdout.fd));
  return {
    logger,
    db: createDatabase(createPool({ config, logger }, { max: config.databasePoolSize })),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    storage: config.s3 ? createS3Storage(config.s3) : createDirectoryStorage(config.mediaDirectory),
    videoProcessor: ffmpegVideoProcessor,
    identityProviders: {
      apple: config.apple && createAppleIdentityProvider(config.apple, logger),
      google: config.google && createGoogleIdentityProvider(config.google),
    },
  };
};
