import { truncateText } from '@guzhi/contract/text';

import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { formatUserSummary } from '../users/userSummary.js';
import { findActiveSuspension, selectDecisionPage, selectLogPage } from './actionQueries.js';
import { selectUserSummaries } from './queueQueries.js';
import { findTargets } from './targetQueries.js';

const EXCERPT_LENGTH = 80;

const buildExcerpt = ({ title, text, isDeleted }) =>
  isDeleted
    ? null
    : truncateText([title, text].filter(Boolean).join(' · ').replace(/\s+/g, ' '), EXCERPT_LENGTH);

export const pickActionFields = ({
  id,
  targetType,
  targetId,
  action,
  reason,
  note,
  includesAllContent,
  createdAt,
}) => ({ id, targetType, targetId, action, reason, note, includesAllContent, createdAt });

export const listLog = async ({ db, config }, query) => {
  const page = await selectLogPage(db, query);
  const userIds = page.items.flatMap((row) => [row.authorId, row.moderatorId]).filter(Boolean);
  const [targetsById, users] = await Promise.all([
    findTargets(db, page.items),
    selectUserSummaries(db, userIds),
  ]);
  const usersById = new Map(users.map((user) => [user.id, formatUserSummary(config, user)]));
  return mapPage(page, (row) => ({
    ...pickActionFields(row),
    excerpt: buildExcerpt(targetsById.get(row.targetId)),
    author: usersById.get(row.authorId),
    moderator: usersById.get(row.moderatorId) ?? null,
  }));
};

export const formatDecisions = async (db, authorId, rows) => {
  const targetsById = await findTargets(db, rows);
  const suspension = await findActiveSuspension(db, authorId);
  return rows.map((row) => {
    const isActive =
      row.id === (row.action === 'suspend' ? suspension?.id : row.currentHideActionId);
    return {
      ...pickActionFields(row),
      excerpt: buildExcerpt(targetsById.get(row.targetId)),
      isActive,
      // An auto-hide is already waiting for a moderator.
      canAppeal: isActive && row.action !== 'auto_hide' && !row.appeal,
      appealState: row.appeal?.state ?? null,
    };
  });
};

export const listDecisions = async ({ db }, viewer, query) => {
  const page = await selectDecisionPage(db, { ...query, authorId: viewer.id });
  return { ...page, items: await formatDecisions(db, viewer.id, page.items) };
};

export const getSuspension = async ({ db }, viewer) => {
  const suspension = await findActiveSuspension(db, viewer.id);
  if (!suspension) throw createNotFoundError('suspension of user', viewer.id);
  return (await formatDecisions(db, viewer.id, [suspension]))[0];
};
