import { randomBytes } from 'node:crypto';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { getSessionRoom } from '../../realtime/rooms.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time.js';
import { recordTermsAcceptance } from '../legal/termsAcceptance.js';
import { updateUser } from '../users/userQueries.js';
import { getMe } from '../users/userService.js';
import { hashToken } from './secrets.js';
import {
  deleteIdleSessions,
  deleteSession,
  findSession,
  insertSession,
  lockSessionRow,
  touchSession,
} from './sessionQueries.js';
import { deleteExpiredCodes } from './signInCodeQueries.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Coarse, so that most requests write nothing.
const TOUCH_INTERVAL_MS = HOUR_MS;

const getIdleCutoff = (now) => addMilliseconds(now, -IDLE_TIMEOUT_MS);

/** Returns the body of a successful sign-in: `{token, user}`. */
export const createSession = async (context, userId) => {
  const token = randomBytes(32).toString('base64url');
  const lastUsedAt = context.clock.now();
  await insertSession(context.db, { tokenHash: hashToken(token), userId, lastUsedAt });
  await recordTermsAcceptance(context, userId);
  return { token, user: await getMe(context, userId) };
};

/** Returns the viewer that owns the session, or throws a 401. */
export const authenticateToken = async ({ db, clock }, token) => {
  if (!token) throw new ApiError('unauthenticated', 'Authorization must be "Bearer <token>"');

  const now = clock.now();
  const session = await findSession(db, hashToken(token));
  if (!session || session.lastUsedAt <= getIdleCutoff(now)) {
    throw new ApiError('unauthenticated', 'the session token is unknown or expired');
  }

  const { tokenHash, lastUsedAt, ...viewer } = session;
  if (now - lastUsedAt > TOUCH_INTERVAL_MS) await touchSession(db, viewer.sessionId, now);
  return viewer;
};

/**
 * Returns a context whose transactions first lock the viewer's session. A write that was authorized
 * before an account deletion therefore either commits before it, or gets a 401.
 */
export const bindSession = (context, { sessionId }) => ({
  ...context,
  prepareTransaction: async (db) => {
    const [session] = await lockSessionRow(db, { sessionId });
    if (!session) throw new ApiError('unauthenticated', `session ${sessionId} has ended`);
  },
});

export const endSession = (context, viewer) =>
  runTransaction(context, async (tx) => {
    await deleteSession(tx.db, viewer.sessionId);
    await updateUser(tx.db, viewer.id, { pushToken: null });
    tx.runAfterCommit(() => tx.io.in(getSessionRoom(viewer.sessionId)).disconnectSockets(true));
  });

export const deleteExpiredCredentials = async ({ db, clock }) => {
  await deleteIdleSessions(db, getIdleCutoff(clock.now()));
  await deleteExpiredCodes(db, clock.now());
};
