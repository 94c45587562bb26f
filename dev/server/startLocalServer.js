import { createAdapters } from '@guzhi/server/src/adapters/createAdapters.js';
import { readConfig } from '@guzhi/server/src/config.js';
import { startServer } from '@guzhi/server/src/startServer.js';
import { cors } from 'hono/cors';

import { startSmtpCatcher } from '../smtpCatcher.js';
import { LOOPBACK_ADDRESS } from './network.js';

const DEFAULT_ENV = {
  AUTH_SECRET: 'development-secret-with-32-characters',
  MAIL_FROM: 'Guzhi <noreply@guzhi.example>',
  SUPPORT_EMAIL: 'support@guzhi.example',
  LOG_LEVEL: 'warn',
};

/** Starts the real server with an SMTP catcher, and with CORS for the browser preview. */
export const startLocalServer = async ({ env, adapters, onMail }) => {
  const smtpCatcher = await startSmtpCatcher({ onMail });
  const config = readConfig({ ...DEFAULT_ENV, ...env, SMTP_URL: smtpCatcher.url });
  const { port, context, stop } = await startServer({
    config,
    adapters: { ...createAdapters(config), ...adapters },
    middleware: [cors({ exposeHeaders: ['Retry-After'] })],
  });
  return {
    ...context,
    baseUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
    mails: smtpCatcher.mails,
    stop: async () => {
      await stop();
      await smtpCatcher.stop();
    },
  };
};
