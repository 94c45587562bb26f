import { createPageSchema, idParamsSchema, pageQuerySchema } from '@guzhi/contract/common';
import { createReplySchema, replySchema, updateReplySchema } from '@guzhi/contract/posts';

import { createReply, deleteReply, updateReply } from './replyService.js';
import { listReplies } from './replyViews.js';

export const replyRoutes = [
  {
    method: 'get',
    path: '/posts/:id/replies',
    summary: 'List the replies of a post, each top-level reply followed by its children',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(replySchema),
    handle: (context, { viewer, params, query }) => listReplies(context, viewer, params.id, query),
  },
  {
    method: 'post',
    path: '/posts/:id/replies',
    summary: 'Reply to a post, or to one of its replies',
    isIdempotent: true,
    params: idParamsSchema,
    body: createReplySchema,
    status: 201,
    response: replySchema,
    handle: (context, { viewer, params, body, idempotencyKey }) =>
      createReply(context, viewer, { ...body, postId: params.id }, idempotencyKey),
  },
  {
    method: 'patch',
    path: '/replies/:id',
    summary: 'Edit an own reply',
    params: idParamsSchema,
    body: updateReplySchema,
    response: replySchema,
    handle: (context, { viewer, params, body }) => updateReply(context, viewer, params.id, body),
  },
  {
    method: 'delete',
    path: '/replies/:id',
    summary: 'Delete an own reply',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => deleteReply(context, viewer, params.id),
  },
];
