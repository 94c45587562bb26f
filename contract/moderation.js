import * as z from 'zod';

import { createPageSchema, idSchema, timestampSchema } from './common.js';
import { MAX_LENGTH } from './limits.js';
import { mediaSchema } from './media.js';
import { REPORT_REASONS, targetSchema } from './reports.js';
import { createOptionalTextSchema, createTextSchema } from './text.js';
import { USER_STATUSES, userSummarySchema } from './users.js';

export const MODERATOR_ACTIONS = [
  'dismiss',
  'restore',
  'unsuspend',
  'reject_appeal',
  'hide',
  'suspend',
];
export const LOGGED_ACTIONS = [...MODERATOR_ACTIONS, 'auto_hide'];
/** The actions that restrict an author. */
export const DECISION_ACTIONS = ['auto_hide', 'hide', 'suspend'];
export const APPEAL_STATES = ['open', 'accepted', 'rejected'];
export const HIDE_SOURCES = ['reports', 'moderator'];
export const HIDE_SCOPES = ['none', 'target', 'all'];

export const decisionReasonSchema = z.enum([...REPORT_REASONS, 'previous_suspension']);

/**
 * The author reads `reason` and `note`. `reason` defaults to the queue item's `defaultReason`.
 * `hideScope` applies to `suspend`, and `shouldRestoreContent` to `unsuspend`.
 */
export const actionFormSchema = z.object({
  reason: z.enum(REPORT_REASONS).optional(),
  note: createOptionalTextSchema({ max: MAX_LENGTH.note }),
  hideScope: z.enum(HIDE_SCOPES).optional(),
  shouldRestoreContent: z.boolean().optional(),
});

/** `version` is that of the queue item on which the moderator decided. */
export const createActionSchema = targetSchema.extend({
  ...actionFormSchema.shape,
  action: z.enum(MODERATOR_ACTIONS),
  version: z.int().optional(),
});

const contentSchema = z.object({
  title: z.string().nullable(),
  text: z.string(),
  media: z.array(mediaSchema),
});

/**
 * `content` is null once the author has deleted it. `reportedVersions` are the reported texts that
 * differ from it. `link` names the screen that shows the target, such as a reply's post.
 */
export const queueItemSchema = targetSchema
  .extend({
    version: z.int(),
    openedAt: timestampSchema.nullable(),
    hiddenBy: z.enum(HIDE_SOURCES).nullable(),
    content: contentSchema.nullable(),
    reportedVersions: z.array(contentSchema),
    link: z.object({ type: z.enum(['post', 'place', 'event', 'user']), id: idSchema }),
    reasons: z.array(z.object({ reason: z.enum(REPORT_REASONS), reportCount: z.int() })),
    defaultReason: z.enum(REPORT_REASONS),
    reportNotes: z.array(z.string()),
    scamPhrases: z.array(z.string()),
    appeals: z.array(
      z.object({
        action: z.enum(DECISION_ACTIONS),
        reason: decisionReasonSchema,
        text: z.string(),
      }),
    ),
    author: userSummarySchema,
    authorRecord: z.object({
      status: z.enum(USER_STATUSES),
      joinedAt: timestampSchema,
      reportCount: z.int(),
      hideCount: z.int(),
      suspensionCount: z.int(),
    }),
    allowedActions: z.array(z.enum(MODERATOR_ACTIONS)),
  })
  .meta({ id: 'QueueItem' });

export const queuePageSchema = createPageSchema(queueItemSchema).extend({
  counts: z.object({ open: z.int(), autoHidden: z.int(), appealed: z.int() }),
});

const loggedActionSchema = targetSchema.extend({
  id: idSchema,
  action: z.enum(LOGGED_ACTIONS),
  reason: decisionReasonSchema.nullable(),
  note: z.string().nullable(),
  includesAllContent: z.boolean(),
  excerpt: z.string().nullable(),
  createdAt: timestampSchema,
});

/** `moderator` is null for an automatic action. */
export const logEntrySchema = loggedActionSchema
  .extend({ moderator: userSummarySchema.nullable(), author: userSummarySchema })
  .meta({ id: 'ModerationLogEntry' });

/** A hide or a suspension, as its author sees it. */
export const decisionSchema = loggedActionSchema
  .extend({
    isActive: z.boolean(),
    canAppeal: z.boolean(),
    appealState: z.enum(APPEAL_STATES).nullable(),
  })
  .meta({ id: 'Decision' });

export const appealFormSchema = z.object({ text: createTextSchema({ max: MAX_LENGTH.note }) });

export const createAppealSchema = appealFormSchema.extend({ decisionId: idSchema });
