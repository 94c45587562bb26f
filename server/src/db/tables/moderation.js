import { APPEAL_STATES, HIDE_SOURCES, LOGGED_ACTIONS } from '@guzhi/contract/moderation';
import { REPORT_REASONS, REPORT_STATES, REPORT_TARGET_TYPES } from '@guzhi/contract/reports';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { media } from './media.js';
import { defineUserId, users } from './users.js';

/** The log. `moderatorId` is null for an automatic action. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: defineId(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    authorId: defineUserId(),
    moderatorId: uuid().references(() => users.id),
    action: text().notNull(),
    reason: text(),
    note: text(),
    includesAllContent: boolean().notNull().default(false),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    index('moderation_actions_log_index').on(table.createdAt, table.id),
    index('moderation_actions_author_index').on(table.authorId, table.createdAt, table.id),
    defineValueCheck('moderation_actions_action_check', table.action, LOGGED_ACTIONS),
  ],
);

/** The moderation state of one target. The open cases are the queue. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    targetId: uuid().primaryKey(),
    targetType: text().notNull(),
    authorId: defineUserId(),
    hasOpenReports: boolean().notNull().default(false),
    hasOpenAppeal: boolean().notNull().default(false),
    scamPhrases: text().array().notNull().default([]),
    isOpen: boolean().generatedAlwaysAs(
      sql`has_open_reports or has_open_appeal or cardinality(scam_phrases) > 0`,
    ),
    openedAt: defineTimestamp(),
    hiddenBy: text(),
    hideActionId: uuid().references(() => moderationActions.id),
    queueRank: integer().generatedAlwaysAs(sql`case when hidden_by is null then 1 else 0 end`),
    // Counts the moderators' actions, so that one on an outdated queue item can be refused.
    version: integer().notNull().default(0),
  },
  (table) => [
    index('moderation_cases_queue_index')
      .on(table.queueRank, table.openedAt, table.targetId)
      .where(sql`${table.isOpen}`),
    index('moderation_cases_author_index').on(table.authorId),
    index('moderation_cases_hide_action_index').on(table.hideActionId),
    defineValueCheck('moderation_cases_target_type_check', table.targetType, REPORT_TARGET_TYPES),
    defineValueCheck('moderation_cases_hidden_by_check', table.hiddenBy, HIDE_SOURCES),
    check(
      'moderation_cases_hide_action_check',
      sql`(${table.hiddenBy} is null) = (${table.hideActionId} is null)`,
    ),
  ],
);

const defineCaseTargetId = () =>
  uuid()
    .notNull()
    .references(() => moderationCases.targetId);

export const reports = pgTable(
  'reports',
  {
    id: defineId(),
    // Null once the reporter's account is deleted.
    reporterId: uuid().references(() => users.id),
    targetType: text().notNull(),
    targetId: defineCaseTargetId(),
    reason: text().notNull(),
    note: text(),
    state: text().notNull().default('open'),
    // `{title, text, contentHash}` as reported. Null once the author's account is deleted.
    snapshot: jsonb(),
    countsTowardHiding: boolean().notNull(),
    // The version of the target that a moderator approved despite this report.
    approvedContentHash: text(),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.targetId, table.reporterId)
      .where(sql`${table.state} = 'open'`),
    index('reports_target_index').on(table.targetId),
    index('reports_reporter_index').on(table.reporterId),
    defineValueCheck('reports_reason_check', table.reason, REPORT_REASONS),
    defineValueCheck('reports_state_check', table.state, REPORT_STATES),
  ],
);

/** A row keeps a reported file from being deleted with its target. */
export const reportMedia = pgTable(
  'report_media',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.mediaId] }),
    index('report_media_media_index').on(table.mediaId),
  ],
);

/** The appeal of a suspension belongs to the case of the author's profile. */
export const appeals = pgTable(
  'appeals',
  {
    actionId: uuid()
      .primaryKey()
      .references(() => moderationActions.id),
    targetId: defineCaseTargetId(),
    text: text().notNull(),
    state: text().notNull().default('open'),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    index('appeals_target_index').on(table.targetId),
    defineValueCheck('appeals_state_check', table.state, APPEAL_STATES),
  ],
);

/** The e-mail addresses and provider ids of suspended accounts. They outlive a deletion. */
export const suspendedIdentities = pgTable('suspended_identities', { hmac: text().primaryKey() });
