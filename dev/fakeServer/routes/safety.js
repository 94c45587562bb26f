import { blockSchema } from '@guzhi/contract/blocks';
import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  createActionSchema,
  createAppealSchema,
  decisionSchema,
  logEntrySchema,
  queueItemSchema,
  queuePageSchema,
} from '@guzhi/contract/moderation';
import { createReportSchema, reportSchema } from '@guzhi/contract/reports';

import { FakeApiError } from '../FakeApiError.js';
import { createId, createPage, findRecord, removeRecord } from '../records.js';
import { buildBlock } from '../safetyFactories.js';

const defineListRoute = (path, recordName, itemSchema) => ({
  method: 'GET',
  path,
  query: pageQuerySchema,
  response: createPageSchema(itemSchema),
  handle: ({ query, records }) => createPage(records[recordName], query),
});

const findMatch = (records, isMatch) => {
  const record = records.find(isMatch);
  if (!record) throw new FakeApiError('not_found');
  return record;
};

export default [
  defineListRoute('/blocks', 'blocks', blockSchema),
  defineListRoute('/me/decisions', 'decisions', decisionSchema),
  defineListRoute('/moderation/log', 'moderationLog', logEntrySchema),
  {
    method: 'PUT',
    path: '/blocks/:id',
    handle: ({ params, user, records }) => {
      records.blocks.unshift(
        buildBlock({ id: params.id, displayName: 'Blocked Member', avatarUrl: null }, user.id),
      );
    },
  },
  {
    method: 'DELETE',
    path: '/blocks/:id',
    handle: ({ params, records }) => removeRecord(records.blocks, params.id),
  },
  {
    method: 'POST',
    path: '/reports',
    body: createReportSchema,
    status: 201,
    response: reportSchema,
    handle: ({ body, user, records }) => {
      const report = {
        id: createId(),
        reporterId: user.id,
        note: null,
        ...body,
        state: 'open',
        isTargetHidden: false,
        createdAt: new Date().toISOString(),
      };
      records.reports.push(report);
      return report;
    },
  },
  {
    method: 'GET',
    path: '/me/suspension',
    response: decisionSchema,
    handle: ({ records }) => findMatch(records.decisions, ({ action }) => action === 'suspend'),
  },
  {
    method: 'POST',
    path: '/appeals',
    body: createAppealSchema,
    status: 201,
    response: decisionSchema,
    handle: ({ body, records }) =>
      Object.assign(findRecord(records.decisions, body.decisionId), {
        canAppeal: false,
        appealState: 'open',
      }),
  },
  {
    method: 'GET',
    path: '/moderation/queue',
    query: pageQuerySchema,
    response: queuePageSchema,
    handle: ({ query, records: { queueItems } }) => ({
      ...createPage(queueItems, query),
      counts: {
        open: queueItems.length,
        autoHidden: queueItems.filter((item) => item.hiddenBy === 'reports').length,
        appealed: queueItems.filter((item) => item.appeals.length > 0).length,
      },
    }),
  },
  {
    method: 'GET',
    path: '/moderation/targets/:targetType/:targetId',
    response: queueItemSchema,
    handle: ({ params, records }) =>
      findMatch(records.queueItems, (item) => item.targetId === params.targetId),
  },
  {
    method: 'POST',
    path: '/moderation/actions',
    body: createActionSchema,
    handle: ({ body, records }) => {
      records.queueItems = records.queueItems.filter((item) => item.targetId !== body.targetId);
    },
  },
];
