import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineValueCheck } from '../columns.js';
import { defineUserId } from './users.js';

const TARGET_TYPES = ['post', 'review', 'place', 'event', 'article', 'user'];

/** An upload. `targetType`, `targetId` and `position` are null until it is attached. */
export const media = pgTable(
  'media',
  {
    id: defineId(),
    uploaderId: defineUserId(),
    type: text().notNull(),
    key: text().notNull(),
    thumbKey: text().notNull(),
    // A transcoded video's earlier file, which cached feeds may still name.
    originalKey: text(),
    blurhash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: integer(),
    targetType: text(),
    targetId: uuid(),
    position: integer(),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    index('media_target_index').on(table.targetId, table.position),
    index('media_uploader_index').on(table.uploaderId),
    index('media_unattached_index').on(table.createdAt).where(isNull(table.targetId)),
    defineValueCheck('media_type_check', table.type, ['image', 'video']),
    defineValueCheck('media_target_type_check', table.targetType, TARGET_TYPES),
  ],
);
