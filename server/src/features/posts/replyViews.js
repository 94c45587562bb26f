import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { getLinkPreviews } from '../contentSummaries/linkPreviews.js';
import { formatUserSummary } from '../users/userSummary.js';
import { selectVisiblePost } from './postQueries.js';
import { selectReplyPage, selectVisibleReply } from './replyQueries.js';

// Deleted, hidden and blocked replies look alike, so that a placeholder reveals no block.
const PLACEHOLDER_FIELDS = {
  authorId: null,
  author: null,
  body: null,
  linkPreviews: [],
  status: 'deleted',
  hasScamWarning: false,
  editedAt: null,
};

const formatReply = (config, row, linkPreviews) => {
  const { isVisible, threadSequence, sequence, author, ...reply } = row;
  if (!isVisible) return { ...reply, ...PLACEHOLDER_FIELDS };
  return { ...reply, authorId: author.id, author: formatUserSummary(config, author), linkPreviews };
};

export const findReply = async (context, viewer, replyId) => {
  const [row] = await selectVisibleReply(context.db, { replyId, viewerId: viewer.id });
  if (!row) return null;
  const [linkPreviews] = await getLinkPreviews(context, viewer, [row.body]);
  return formatReply(context.config, row, linkPreviews);
};

export const getReply = async (context, viewer, replyId) => {
  const reply = await findReply(context, viewer, replyId);
  if (!reply) throw createNotFoundError('reply', replyId);
  return reply;
};

export const listReplies = async (context, viewer, postId, query) => {
  const values = { postId, viewerId: viewer.id };
  const [post] = await selectVisiblePost(context.db, values);
  if (!post) throw createNotFoundError('post', postId);

  const page = await selectReplyPage(context.db, { ...query, ...values });
  const bodies = page.items.map((row) => row.body);
  const previewLists = await getLinkPreviews(context, viewer, bodies);
  return mapPage(page, (row, index) => formatReply(context.config, row, previewLists[index]));
};
