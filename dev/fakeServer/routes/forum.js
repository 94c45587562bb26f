import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  createPostSchema,
  createReplySchema,
  postCardSchema,
  postQuerySchema,
  postSchema,
  replySchema,
  updatePostSchema,
  updateReplySchema,
} from '@guzhi/contract/posts';
import { tagQuerySchema, tagUsageSchema } from '@guzhi/contract/tags';

import { buildPost } from '../factories.js';
import { buildReply } from '../forumFactories.js';
import { createPage, findRecord, removeRecord } from '../records.js';

const matchesFeed = (post, { cityId, authorId, tag }) =>
  (!cityId || post.cityId === cityId) &&
  (!authorId || post.authorId === authorId) &&
  (!tag || post.tags.includes(tag));

const applyPostChanges = (records, post, { mediaIds, pinnedReplyId, ...fields }) => {
  Object.assign(post, fields);
  if (fields.body) post.bodyPreview = fields.body;
  if (mediaIds) {
    post.media = mediaIds.map((id) => findRecord(records.media, id));
    post.mediaCount = mediaIds.length;
  }
  if (pinnedReplyId !== undefined) {
    post.pinnedReply = pinnedReplyId && findRecord(records.replies, pinnedReplyId);
  }
  return post;
};

const listTags = ({ query, records }) => {
  const names = records.posts
    .filter((post) => matchesFeed(post, query))
    .flatMap((post) => post.tags);
  const tags = [...new Set(names)]
    .filter((name) => name.includes(query.q ?? ''))
    .map((name) => ({ name, useCount: names.filter((otherName) => otherName === name).length }));
  return createPage(tags, query);
};

export default [
  {
    method: 'GET',
    path: '/posts',
    query: postQuerySchema,
    response: createPageSchema(postCardSchema),
    handle: ({ query, records }) =>
      createPage(
        records.posts.filter((post) => matchesFeed(post, query)),
        query,
      ),
  },
  {
    method: 'POST',
    path: '/posts',
    body: createPostSchema,
    response: postSchema,
    status: 201,
    handle: ({ body, user, records }) => {
      const post = applyPostChanges(records, buildPost({ author: user }), body);
      records.posts.unshift(post);
      return post;
    },
  },
  {
    method: 'GET',
    path: '/posts/:id',
    response: postSchema,
    handle: ({ params, records }) => findRecord(records.posts, params.id),
  },
  {
    method: 'PATCH',
    path: '/posts/:id',
    body: updatePostSchema,
    response: postSchema,
    handle: ({ params, body, records }) =>
      applyPostChanges(records, findRecord(records.posts, params.id), body),
  },
  {
    method: 'DELETE',
    path: '/posts/:id',
    handle: ({ params, records }) => removeRecord(records.posts, params.id),
  },
  {
    method: 'GET',
    path: '/posts/:id/replies',
    query: pageQuerySchema,
    response: createPageSchema(replySchema),
    handle: ({ params, query, records }) =>
      createPage(
        records.replies.filter((reply) => reply.postId === params.id),
        query,
      ),
  },
  {
    method: 'POST',
    path: '/posts/:id/replies',
    body: createReplySchema,
    response: replySchema,
    status: 201,
    handle: ({ params, body, user, records }) => {
      findRecord(records.posts, params.id).replyCount += 1;
      const reply = buildReply({ ...body, postId: params.id, author: user });
      records.replies.push(reply);
      return reply;
    },
  },
  {
    method: 'PATCH',
    path: '/replies/:id',
    body: updateReplySchema,
    response: replySchema,
    handle: ({ params, body, records }) =>
      Object.assign(findRecord(records.replies, params.id), body),
  },
  {
    method: 'DELETE',
    path: '/replies/:id',
    handle: ({ params, records }) => removeRecord(records.replies, params.id),
  },
  {
    method: 'GET',
    path: '/tags',
    query: tagQuerySchema,
    response: createPageSchema(tagUsageSchema),
    handle: listTags,
  },
];
