import { randomUUID } from 'node:crypto';

import { createApiClient, requireSuccess } from '@guzhi/dev/apiClient.js';
import { desc, eq } from 'drizzle-orm';

import { blocks } from '../src/db/tables/blocks.js';
import { cities } from '../src/db/tables/cities.js';
import { users } from '../src/db/tables/users.js';
import { createSession } from '../src/features/auth/sessionService.js';

const UNLISTED_CITY_COLUMNS = {
  population: 0,
  popularityRank: 1_000_000,
  searchText: '',
};

export const findCityByName = async ({ db }, nameEn) => {
  const [city] = await db
    .select()
    .from(cities)
    .where(eq(cities.nameEn, nameEn))
    .orderBy(desc(cities.population));
  return city;
};

/** An empty city at the position and in the time zone of a real one, for one test's content. */
export const createTestCity = async (server, nameEn = 'Toronto') => {
  const id = randomUUID();
  const values = {
    ...(await findCityByName(server, nameEn)),
    ...UNLISTED_CITY_COLUMNS,
    id,
    sourceId: id,
  };
  return (await server.db.insert(cities).values(values).returning())[0];
};

/** An onboarded member with a session. Without `columns.cityId`, it gets a new empty city. */
export const createTestUser = async (server, columns = {}) => {
  const email = columns.email ?? `${randomUUID()}@example.com`;
  const cityId = 'cityId' in columns ? columns.cityId : (await createTestCity(server)).id;
  const [user] = await server.db
    .insert(users)
    .values({ authId: `email:${email}`, email, displayName: 'Test user', cityId, ...columns })
    .returning();
  const { token } = await createSession(server, user.id);
  return { ...user, token, api: createApiClient(server.baseUrl, token) };
};

/** Members of one new empty city. */
export const createTestUsers = async (server, userCount, columns) => {
  const { id: cityId } = await createTestCity(server);
  return Promise.all(
    Array.from({ length: userCount }, () => createTestUser(server, { cityId, ...columns })),
  );
};

export const createTestBlock = ({ db }, blocker, blockedUser) =>
  db.insert(blocks).values({ blockerId: blocker.id, blockedId: blockedUser.id });

export const createTestPost = (author, fields) =>
  requireSuccess(
    author.api.post('/posts', { cityId: author.cityId, body: 'Test post', ...fields }),
  );

export const createTestReply = (author, post, fields) =>
  requireSuccess(author.api.post(`/posts/${post.id}/replies`, { body: 'Test reply', ...fields }));
