import { CONTACT_STATES } from '@guzhi/contract/contacts';
import { MAX_PAGE_SIZE } from '@guzhi/contract/limits';

import { getLatestOwnDetails, listContacts } from '../contacts/contactViews.js';
import { buildMediaUrl } from '../media/mediaViews.js';
import { exportSafetyData } from '../moderation/accountData.js';
import { getNotificationSettings } from '../notifications/notificationSettings.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { getMe } from '../users/userService.js';
import { RECORD_QUERIES, selectUploads } from './exportQueries.js';

// Read as the app reads them, because the rows also record the other member's silent decline.
const exportContacts = async (context, viewer) => {
  const contacts = [];
  for (const state of CONTACT_STATES) {
    let cursor;
    do {
      const page = await listContacts(context, viewer, { state, cursor, limit: MAX_PAGE_SIZE });
      contacts.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
  }
  return contacts;
};

const exportMedia = async ({ db, config }, userId) => {
  const rows = await selectUploads(db, userId);
  return rows.map(({ key, ...row }) => ({ ...row, url: buildMediaUrl(config, key) }));
};

const exportRecords = async (db, userId) => {
  const records = {};
  for (const [name, selectRows] of Object.entries(RECORD_QUERIES)) {
    records[name] = await selectRows(db, userId);
  }
  return records;
};

/** The queries run one at a time, so that an export holds one pooled connection. */
export const exportAccount = async (context, viewer) => {
  await consumeRateLimit(context, 'accountExports', viewer.id);
  return {
    exportedAt: context.clock.now(),
    profile: await getMe(context, viewer.id),
    notificationSettings: await getNotificationSettings(context, viewer.id),
    contactDetails: await getLatestOwnDetails(context, viewer),
    contacts: await exportContacts(context, viewer),
    media: await exportMedia(context, viewer.id),
    ...(await exportRecords(context.db, viewer.id)),
    ...(await exportSafetyData(context, viewer.id)),
  };
};
