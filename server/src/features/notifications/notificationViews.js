import { truncateText } from '@guzhi/contract/text';

import { getContentSummaries } from '../contentSummaries/contentSummaries.js';
import { formatUserSummary } from '../users/userSummary.js';
import { selectNotificationPage, selectUnreadCount } from './notificationQueries.js';

const EXCERPT_LENGTH = 100;

export const formatNotifications = async (context, viewer, rows) => {
  const targets = rows.map((row) => ({ type: row.targetType, id: row.targetId }));
  const summaries = await getContentSummaries(context, viewer, targets);
  return rows.map(({ actor, text, readAt, ...notification }, index) => ({
    ...notification,
    title: summaries[index].title ?? null,
    imageUrl: summaries[index].imageUrl ?? null,
    actor: actor && formatUserSummary(context.config, actor),
    text: text && truncateText(text, EXCERPT_LENGTH),
    isRead: readAt !== null,
  }));
};

export const listNotifications = async (context, viewer, query) => {
  const page = await selectNotificationPage(context.db, { ...query, viewerId: viewer.id });
  const [{ unreadCount }] = await selectUnreadCount(context.db, { viewerId: viewer.id });
  return { ...page, items: await formatNotifications(context, viewer, page.items), unreadCount };
};
