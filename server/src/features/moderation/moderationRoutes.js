import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  createActionSchema,
  createAppealSchema,
  decisionSchema,
  logEntrySchema,
  queueItemSchema,
  queuePageSchema,
} from '@guzhi/contract/moderation';
import { createReportSchema, reportSchema, targetSchema } from '@guzhi/contract/reports';

import { applyAction } from './actionService.js';
import { getSuspension, listDecisions, listLog } from './actionViews.js';
import { createAppeal } from './appealService.js';
import { getQueueItem, listQueue } from './queueViews.js';
import { createReport } from './reportService.js';

export const moderationRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report content or a user; a repeat returns the open report',
    body: createReportSchema,
    status: 201,
    response: reportSchema,
    handle: (context, { viewer, body }) => createReport(context, viewer, body),
  },
  {
    method: 'get',
    path: '/me/decisions',
    summary: "List the hides of the viewer's content and their suspensions, newest first",
    query: pageQuerySchema,
    response: createPageSchema(decisionSchema),
    handle: (context, { viewer, query }) => listDecisions(context, viewer, query),
  },
  {
    method: 'get',
    path: '/me/suspension',
    summary: "Read the viewer's current suspension",
    response: decisionSchema,
    handle: (context, { viewer }) => getSuspension(context, viewer),
  },
  {
    method: 'post',
    path: '/appeals',
    summary: 'Appeal a hide or a suspension, once',
    allowsSuspended: true,
    body: createAppealSchema,
    status: 201,
    response: decisionSchema,
    handle: (context, { viewer, body }) => createAppeal(context, viewer, body),
  },
  {
    method: 'get',
    path: '/moderation/queue',
    summary: 'List the open cases: hidden targets first, then oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: queuePageSchema,
    handle: (context, { viewer, query }) => listQueue(context, viewer, query),
  },
  {
    method: 'get',
    path: '/moderation/targets/:targetType/:targetId',
    summary: 'Read the moderation state of any target',
    access: 'moderator',
    params: targetSchema,
    response: queueItemSchema,
    handle: (context, { viewer, params }) => getQueueItem(context, viewer, params),
  },
  {
    method: 'post',
    path: '/moderation/actions',
    summary: 'Act on a target or its author',
    access: 'moderator',
    body: createActionSchema,
    handle: (context, { viewer, body }) => applyAction(context, viewer, body),
  },
  {
    method: 'get',
    path: '/moderation/log',
    summary: 'List all moderation actions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(logEntrySchema),
    handle: (context, { query }) => listLog(context, query),
  },
];
