import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';

import { defineCreatedAt } from '../columns.js';

const bytea = customType({ dataType: () => 'bytea' });

/** The Socket.IO adapter stores here any message that exceeds the 8,000 bytes of a NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: defineCreatedAt(),
  payload: bytea(),
});
