import { createDatabase, createPool } from '../db/connection.js';
import { createAppleIdentityProvider } from './appleIdentityProvider.js';
import { createDirectoryStorage } from './directoryStorage.js';
import { ffmpegVideoProcessor } from './ffmpegVideoProcessor.js';
import { createGoogleIdentityProvider } from './googleIdentityProvider.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './smtpMailer.js';

export const createAdapters = (config) => {
  const { databaseUrl, databasePoolSize: poolSize } = config;
  const logger = createLogger(config.logLevel);
  return {
    logger,
    db: createDatabase(createPool({ databaseUrl, poolSize, logger })),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    storage: createDirectoryStorage(config.mediaDirectory),
    videoProcessor: ffmpegVideoProcessor,
    identityProviders: {
      apple: config.apple && createAppleIdentityProvider(config.apple, logger),
      google: config.google && createGoogleIdentityProvider(config.google),
    },
  };
};
