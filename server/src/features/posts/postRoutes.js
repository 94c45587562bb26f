import { createPageSchema, idParamsSchema } from '@guzhi/contract/common';
import {
  createPostSchema,
  postCardSchema,
  postQuerySchema,
  postSchema,
  updatePostSchema,
} from '@guzhi/contract/posts';
import { tagQuerySchema, tagUsageSchema } from '@guzhi/contract/tags';

import { createPost, deletePost, updatePost } from './postService.js';
import { getPost, listPosts } from './postViews.js';
import { listTags } from './tagService.js';

export const postRoutes = [
  {
    method: 'get',
    path: '/posts',
    summary: 'List the posts of a city, a tag in a city, or an author, newest first',
    query: postQuerySchema,
    response: createPageSchema(postCardSchema),
    handle: (context, { viewer, query }) => listPosts(context, viewer, query),
  },
  {
    method: 'post',
    path: '/posts',
    summary: 'Create a post',
    isIdempotent: true,
    body: createPostSchema,
    status: 201,
    response: postSchema,
    handle: (context, { viewer, body, idempotencyKey }) =>
      createPost(context, viewer, body, idempotencyKey),
  },
  {
    method: 'get',
    path: '/posts/:id',
    summary: 'Read a post',
    params: idParamsSchema,
    response: postSchema,
    handle: (context, { viewer, params }) => getPost(context, viewer, params.id),
  },
  {
    method: 'patch',
    path: '/posts/:id',
    summary: 'Edit an own post, mark it resolved or pin a reply',
    params: idParamsSchema,
    body: updatePostSchema,
    response: postSchema,
    handle: (context, { viewer, params, body }) => updatePost(context, viewer, params.id, body),
  },
  {
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete an own post',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => deletePost(context, viewer, params.id),
  },
  {
    method: 'get',
    path: '/tags',
    summary: 'List or search the tags of a city, most used first',
    query: tagQuerySchema,
    response: createPageSchema(tagUsageSchema),
    handle: (context, { viewer, query }) => listTags(context, viewer, query),
  },
];
