import { revokeAppleToken } from '../features/account/appleTokenRevocation.js';
import { deleteAccount } from '../features/account/deletionService.js';
import { deleteExpiredCredentials } from '../features/auth/sessionService.js';
import { sendEventReminder } from '../features/events/eventReminders.js';
import { deleteExpiredUploads } from '../features/media/mediaAttachments.js';
import { deleteMediaFiles } from '../features/media/mediaFiles.js';
import { transcodeVideo } from '../features/media/transcodeService.js';
import { FOLLOW_UP_TASKS } from '../features/moderation/actionService.js';
import { deleteExpiredReportMedia } from '../features/moderation/reportService.js';
import {
  sendNotificationMail,
  sendReplyDigest,
} from '../features/notifications/notificationMail.js';
import { deleteExpiredRateLimits } from '../features/rateLimits/rateLimitService.js';

/** Each task is `(context, payload) => Promise`. A task that throws is retried with backoff. */
export const TASKS = {
  ...FOLLOW_UP_TASKS,
  deleteAccount,
  deleteExpiredCredentials,
  deleteExpiredRateLimits,
  deleteExpiredReportMedia,
  deleteExpiredUploads,
  deleteMediaFiles,
  revokeAppleToken,
  transcodeVideo,
  sendEventReminder,
  sendNotificationMail,
  sendReplyDigest,
};

/** In UTC. */
export const CRONTAB = `
10 * * * * deleteExpiredRateLimits
12 * * * * deleteExpiredReportMedia
15 * * * * deleteExpiredUploads
20 4 * * * deleteExpiredCredentials
`;
