import {
  articleCardSchema,
  articleQuerySchema,
  articleSchema,
  createArticleSchema,
  deskPageSchema,
  deskQuerySchema,
  previewRequestSchema,
  previewResultSchema,
  updateArticleSchema,
} from '@guzhi/contract/articles';
import { createPageSchema, idParamsSchema } from '@guzhi/contract/common';
import { MAX_ARTICLE_JSON_BYTES } from '@guzhi/contract/limits';

import { createArticle, deleteDraft, updateArticle } from './articleService.js';
import { getArticle, listArticles, listDeskArticles, previewBody } from './articleViews.js';

export const articleRoutes = [
  {
    method: 'get',
    path: '/articles',
    summary: 'List the published articles of a city and those for all cities, newest first',
    query: articleQuerySchema,
    response: createPageSchema(articleCardSchema),
    handle: (context, { viewer, query }) => listArticles(context, viewer, query),
  },
  {
    method: 'post',
    path: '/articles',
    summary: 'Create an article, as a draft unless status says otherwise',
    access: 'editor',
    isIdempotent: true,
    body: createArticleSchema,
    maxBodyBytes: MAX_ARTICLE_JSON_BYTES,
    status: 201,
    response: articleSchema,
    handle: (context, { viewer, body, idempotencyKey }) =>
      createArticle(context, viewer, body, idempotencyKey),
  },
  {
    method: 'get',
    path: '/articles/:id',
    summary: 'Read an article in both languages',
    params: idParamsSchema,
    response: articleSchema,
    handle: (context, { viewer, params }) => getArticle(context, viewer, params.id),
  },
  {
    method: 'patch',
    path: '/articles/:id',
    summary: 'Edit, publish or unpublish an article',
    access: 'editor',
    params: idParamsSchema,
    body: updateArticleSchema,
    maxBodyBytes: MAX_ARTICLE_JSON_BYTES,
    response: articleSchema,
    handle: (context, { viewer, params, body }) => updateArticle(context, viewer, params.id, body),
  },
  {
    method: 'delete',
    path: '/articles/:id',
    summary: 'Delete a draft with its images',
    access: 'editor',
    params: idParamsSchema,
    handle: (context, { params }) => deleteDraft(context, params.id),
  },
  {
    method: 'get',
    path: '/editor/articles',
    summary: 'List the drafts or published articles of every city, last saved first, with counts',
    access: 'editor',
    query: deskQuerySchema,
    response: deskPageSchema,
    handle: (context, { viewer, query }) => listDeskArticles(context, viewer, query),
  },
  {
    method: 'post',
    path: '/editor/preview',
    summary: 'Resolve the preview cards of an unsaved body',
    access: 'editor',
    body: previewRequestSchema,
    maxBodyBytes: MAX_ARTICLE_JSON_BYTES,
    response: previewResultSchema,
    handle: (context, { viewer, body }) => previewBody(context, viewer, body),
  },
];
