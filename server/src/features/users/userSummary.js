import { sql } from 'drizzle-orm';

import { users } from '../../db/tables/users.js';
import { buildMediaUrl, selectThumbKey } from '../media/mediaViews.js';

/** Select fields for a joined `users` row. Pass the result to `formatUserSummary`. */
export const USER_SUMMARY_FIELDS = {
  id: users.id,
  displayName: users.displayName,
  avatarKey: sql`case when not ${users.isHidden} then ${selectThumbKey(users.id)} end`,
};

export const formatUserSummary = (config, { id, displayName, avatarKey }) => ({
  id,
  displayName,
  avatarUrl: buildMediaUrl(config, avatarKey),
});
