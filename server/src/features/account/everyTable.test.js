import { beforeAll, describe, expect, it } from 'vitest';

import {
  createFullyUsedAccount,
  deleteTestAccount,
  exportTestAccount,
  PERSONAL_DATA,
} from '../../../test/accountFactories.js';
import {
  findColumnsWithUser,
  findTablesWithText,
  listUserColumns,
} from '../../../test/databaseScan.js';
import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import { getFileStatus, listStoredKeys } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { media } from '../../db/tables/media.js';
import { users } from '../../db/tables/users.js';
import { findUser } from '../users/userQueries.js';

/**
 * Every column that holds a user id. `exportKey` names its list in the export, and `isKept` means
 * that its rows outlive the account. A new column must be added here and to createFullyUsedAccount.
 */
const USER_COLUMNS = {
  'blocks.blocker_id': { exportKey: 'blocks' },
  'contacts.recipient_id': { exportKey: 'contacts' },
  'contacts.sender_id': { exportKey: 'contacts' },
  'events.host_id': { exportKey: 'events', isKept: true },
  'identities.user_id': { exportKey: 'identities' },
  'media.uploader_id': { exportKey: 'media', isKept: true },
  'moderation_actions.author_id': { exportKey: 'moderationDecisions', isKept: true },
  'notifications.user_id': { exportKey: 'notifications' },
  'places.created_by': { exportKey: 'places', isKept: true },
  'posts.author_id': { exportKey: 'posts', isKept: true },
  'replies.author_id': { exportKey: 'replies', isKept: true },
  'reports.reporter_id': { exportKey: 'reports' },
  'reviews.author_id': { exportKey: 'reviews', isKept: true },
  'rsvps.user_id': { exportKey: 'rsvps' },
  'saved_items.user_id': { exportKey: 'savedItems' },
  'sessions.user_id': { exportKey: 'sessions' },
  'terms_acceptances.user_id': { exportKey: 'termsAcceptances' },
  // Not exported, because these rows belong to another member or to the moderators.
  'blocks.blocked_id': { isKept: true },
  'contacts.declined_by': {},
  'moderation_actions.moderator_id': { isKept: true },
  'moderation_cases.author_id': { isKept: true },
  'notifications.actor_id': { isKept: true },
  // Not exported, because these rows are derived from exported ones.
  'idempotency_keys.user_id': {},
  'people_interests.user_id': {},
  'search_documents.author_id': { isKept: true },
};
const COLUMN_NAMES = Object.keys(USER_COLUMNS).sort();

const { identityProviders, createIdToken, appleRequests } = await startTestIdentityProviders();
const server = await startTestServer({ adapters: { identityProviders } });
const { user, article } = await createFullyUsedAccount(server, createIdToken);
const accountExport = await exportTestAccount(user);

describe('an account that has used every feature', () => {
  it('has an entry in USER_COLUMNS for each user column of the schema', async () => {
    expect(await listUserColumns(server)).toEqual(COLUMN_NAMES);
  });

  it('has a row in each user column', async () => {
    expect(await findColumnsWithUser(server, user)).toEqual(COLUMN_NAMES);
  });

  it('has personal data that the table scan finds', async () => {
    expect(await findTablesWithText(server, Object.values(PERSONAL_DATA))).toEqual(
      expect.arrayContaining([
        'appeals',
        'contacts',
        'identities',
        'people_schools',
        'reports',
        'users',
      ]),
    );
  });
});

describe('the export of that account', () => {
  it('has records under each exportKey', () => {
    const exportKeys = Object.values(USER_COLUMNS).flatMap(({ exportKey }) => exportKey ?? []);

    expect(exportKeys.filter((key) => !accountExport[key]?.length)).toEqual([]);
  });

  it("holds all of the personal data except Apple's token", () => {
    const json = JSON.stringify(accountExport);

    const missingNames = Object.keys(PERSONAL_DATA).filter(
      (name) => !json.includes(PERSONAL_DATA[name]),
    );

    expect(missingNames).toEqual(['appleCode']);
  });
});

describe('the deletion of that account', () => {
  beforeAll(async () => {
    await deleteTestAccount(user);
    await server.runDueJobs();
  });

  it('leaves its personal data in no table', async () => {
    expect(await findTablesWithText(server, Object.values(PERSONAL_DATA))).toEqual([]);
  });

  it('leaves its id only in the columns marked isKept', async () => {
    const expectedNames = COLUMN_NAMES.filter((name) => USER_COLUMNS[name].isKept);

    expect(await findColumnsWithUser(server, user)).toEqual(expectedNames);
  });

  it('resets every profile column to the default of an empty row', async () => {
    const { id, createdAt } = user;
    const [emptyRow] = await server.db.insert(users).values({}).returning();

    expect(await findUser(server.db, id)).toEqual({
      ...emptyRow,
      id,
      createdAt,
      status: 'deleted',
    });
  });

  it("keeps only the media row of the article's cover", async () => {
    expect(await server.db.select().from(media)).toMatchObject([{ targetId: article.id }]);
  });

  it("keeps only the files of the article's cover", async () => {
    const [{ key, thumbKey }] = await server.db.select().from(media);

    expect(await listStoredKeys(server)).toEqual([key, thumbKey].sort());
  });

  it.each(['user', 'post', 'review', 'place', 'event', null])(
    'returns 404 for its media of targetType %s',
    async (targetType) => {
      const { url } = accountExport.media.find((item) => item.targetType === targetType);

      expect(await getFileStatus(server, url)).toBe(404);
    },
  );

  it("revokes Apple's refresh token", () => {
    expect(appleRequests.filter(({ path }) => path === '/auth/revoke')).toMatchObject([
      { fields: { token: `refresh-${PERSONAL_DATA.appleCode}` } },
    ]);
  });
});
