import { and, eq, lte, ne, sql } from 'drizzle-orm';

import { defineBatchedLookup } from '../../db/batchedLookup.js';
import { buildInArrayFilter, definePreparedQuery } from '../../db/preparedQuery.js';
import { sessions } from '../../db/tables/auth.js';
import { users } from '../../db/tables/users.js';

const selectSessions = definePreparedQuery('select_sessions', (db) =>
  db
    .select({
      id: users.id,
      displayName: users.displayName,
      cityId: users.cityId,
      language: users.language,
      chineseScript: users.chineseScript,
      role: users.role,
      status: users.status,
      sessionId: sessions.id,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(buildInArrayFilter(sessions.tokenHash, 'keys'), ne(users.status, 'deleted'))),
);

export const findSession = defineBatchedLookup(selectSessions, 'tokenHash');

/** KEY SHARE blocks only the row's deletion, so the writes of one session still run in parallel. */
export const lockSessionRow = definePreparedQuery('lock_session_row', (db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .for('key share'),
);

export const insertSession = (db, values) => db.insert(sessions).values(values);

export const touchSession = (db, sessionId, lastUsedAt) =>
  db.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, sessionId));

export const deleteSession = (db, sessionId) =>
  db.delete(sessions).where(eq(sessions.id, sessionId));

export const deleteIdleSessions = (db, idleCutoff) =>
  db.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
