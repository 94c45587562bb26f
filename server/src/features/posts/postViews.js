import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { foldText } from '../../text/foldText.js';
import { getLinkPreviews } from '../contentSummaries/linkPreviews.js';
import { formatMedia } from '../media/mediaViews.js';
import { formatUserSummary } from '../users/userSummary.js';
import { limitCardSize } from './bodyPreview.js';
import {
  selectAuthorFeed,
  selectCityFeed,
  selectPostDetail,
  selectTagFeed,
} from './postQueries.js';
import { findReply } from './replyViews.js';

export const formatPostCard = (config, { author, firstMedia, ...post }) =>
  limitCardSize({
    ...post,
    authorId: author.id,
    author: formatUserSummary(config, author),
    media: firstMedia ? [formatMedia(config, firstMedia)] : [],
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

  const { author, media, pinnedReplyId, ...post } = row;
  const [linkPreviews] = await getLinkPreviews(context, viewer, [post.body]);
  return {
    ...post,
    authorId: author.id,
    author: formatUserSummary(config, author),
    media: media.map((item) => formatMedia(config, item)),
    placeId: post.place?.id ?? null,
    linkPreviews,
    pinnedReply: pinnedReplyId && (await findReply(context, viewer, pinnedReplyId)),
  };
};
