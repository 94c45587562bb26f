import {
  articleCardSchema,
  articleQuerySchema,
  articleSchema,
  createArticleSchema,
  deskPageSchema,
  deskQuerySchema,
  findMissingFields,
  previewRequestSchema,
  previewResultSchema,
  updateArticleSchema,
} from '@guzhi/contract/articles';
import { createPageSchema } from '@guzhi/contract/common';

import { buildDraft } from '../articleFactories.js';
import { FakeApiError } from '../FakeApiError.js';
import { createPage, findRecord, removeRecord } from '../records.js';

const filterByStatus = (records, status) =>
  records.articles.filter((article) => article.status === status);

const formatDeskCard = (article) => ({
  ...article,
  missingFields: findMissingFields({ ...article, coverId: article.cover?.id }),
});

const applyChanges = (records, article, { coverId, ...changes }) => {
  const cover = [article.cover, ...records.media].find((media) => media?.id === coverId) ?? null;
  const city = records.cities.find(({ id }) => id === changes.cityId) ?? null;
  return Object.assign(article, changes, { cover, city, version: article.version + 1 });
};

export default [
  {
    method: 'GET',
    path: '/articles',
    query: articleQuerySchema,
    response: createPageSchema(articleCardSchema),
    handle: ({ query, records }) => createPage(filterByStatus(records, 'published'), query),
  },
  {
    method: 'POST',
    path: '/articles',
    body: createArticleSchema,
    status: 201,
    response: articleSchema,
    handle: ({ body, records }) => {
      const article = applyChanges(records, buildDraft({ version: 0 }), body);
      records.articles.unshift(article);
      return article;
    },
  },
  {
    method: 'GET',
    path: '/articles/:id',
    response: articleSchema,
    handle: ({ params, records }) => findRecord(records.articles, params.id),
  },
  {
    method: 'PATCH',
    path: '/articles/:id',
    body: updateArticleSchema,
    response: articleSchema,
    handle: ({ params, body, records }) => {
      const article = findRecord(records.articles, params.id);
      if (body.version < article.version) {
        throw new FakeApiError('edit_conflict', { details: { article: { ...article } } });
      }
      return applyChanges(records, article, body);
    },
  },
  {
    method: 'DELETE',
    path: '/articles/:id',
    handle: ({ params, records }) => removeRecord(records.articles, params.id),
  },
  {
    method: 'GET',
    path: '/editor/articles',
    query: deskQuerySchema,
    response: deskPageSchema,
    handle: ({ query, records }) => ({
      ...createPage(filterByStatus(records, query.status).map(formatDeskCard), query),
      counts: {
        draft: filterByStatus(records, 'draft').length,
        published: filterByStatus(records, 'published').length,
      },
    }),
  },
  {
    method: 'POST',
    path: '/editor/preview',
    body: previewRequestSchema,
    response: previewResultSchema,
    handle: ({ records }) => ({ linkPreviews: records.linkPreviews }),
  },
];
