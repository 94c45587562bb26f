import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { foldText } from '../../text/foldText.js';
import { getLinkPreviews } from '../contentSummaries/linkPreviews.js';
import { formatMedia } from '../media/mediaViews.js';
import { formatUserSummary } from '../users/userSummary.js';
import {
  selectAuthorFeed,
  selectCityFeed,
  selectPostDetail,
  selectTagFeed,
} from './postQueries.js';
import { findReply } from './replyViews.js';

// Listed field by field, because object rest and spread cost a tenth of a feed request's time.
export const formatPostCard = (config, row) => ({
  id: row.id,
  cityId: row.cityId,
  authorId: row.author.id,
  author: formatUserSummary(config, row.author),
  title: row.title,
  bodyPreview: row.bodyPreview,
  media: row.firstMedia ? [formatMedia(config, row.firstMedia)] : [],
  mediaCount: row.mediaCount,
  tags: row.tags,
  replyCount: row.replyCount,
  isResolved: row.isResolved,
  hasScamWarning: row.hasScamWarning,
  status: row.status,
  createdAt: row.createdAt,
});

const selectFeed = (db, { tag, ...values }) => {
  if (values.authorId) return selectAuthorFeed(db, values);
  if (tag) return selectTagFeed(db, { ...values, tagKey: foldText(tag) });
  return selectCityFeed(db, values);
};

export const listPosts = async ({ db, config }, viewer, query) => {
  const page = await selectFeed(db, { ...query, viewerId: viewer.id });
  return mapPage(page, (row) => formatPostCard(config, row));
};

export const getPost = async (context, viewer, postId) => {
  const { db, config } = context;
  const [row] = await selectPostDetail(db, { postId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('post', postId);

  const [linkPreviews] = await getLinkPreviews(context, viewer, [row.body]);
  const pinnedReply = row.pinnedReplyId && (await findReply(context, viewer, row.pinnedReplyId));
  return {
    id: row.id,
    cityId: row.cityId,
    city: row.city,
    authorId: row.author.id,
    author: formatUserSummary(config, row.author),
    title: row.title,
    body: row.body,
    linkPreviews,
    media: row.media.map((item) => formatMedia(config, item)),
    tags: row.tags,
    placeId: row.place?.id ?? null,
    place: row.place,
    replyCount: row.replyCount,
    pinnedReply,
    isResolved: row.isResolved,
    hasScamWarning: row.hasScamWarning,
    status: row.status,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
};
