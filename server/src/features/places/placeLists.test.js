import { MAX_MARKER_COUNT } from '@guzhi/contract/places';
import { describe, expect, it } from 'vitest';

import { createTestCity, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import {
  createTestPlace,
  createTestReview,
  offsetNorth,
  setTestPlaceStatus,
  TEST_POSITION,
} from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { places } from '../../db/tables/places.js';

const server = await startTestServer();

const listPlaceIds = (viewer, query) =>
  listAllIds(viewer, `/places?${new URLSearchParams({ cityId: viewer.cityId, ...query })}`);

/** Inserts places that tie on every sort key but `id`. */
const insertIdenticalPlaces = (creator, placeCount) => {
  const row = {
    ...TEST_POSITION,
    cityId: creator.cityId,
    createdBy: creator.id,
    nameEn: 'Shop',
    category: 'shopping',
    address: 'Plaza',
  };
  return server.db.insert(places).values(Array(placeCount).fill(row)).returning();
};

describe('GET /places', () => {
  it('ranks four reviews averaging 4.8 above one 5-star review, and no reviews last', async () => {
    const users = await createTestUsers(server, 4);
    const popularPlace = await createTestPlace(users[0]);
    const singleReviewPlace = await createTestPlace(users[0]);
    const unreviewedPlace = await createTestPlace(users[0]);
    await createTestReview(users[0], singleReviewPlace, { rating: 5 });
    await Promise.all(
      [5, 5, 5, 4].map((rating, index) => createTestReview(users[index], popularPlace, { rating })),
    );

    expect(await listPlaceIds(users[0], { limit: 1 })).toEqual([
      popularPlace.id,
      singleReviewPlace.id,
      unreviewedPlace.id,
    ]);
  });

  it('sorts by newest', async () => {
    const viewer = await createTestUser(server);
    const olderPlace = await createTestPlace(viewer);
    await createTestReview(viewer, olderPlace);
    server.clock.advanceTime(1000);
    const newerPlace = await createTestPlace(viewer);

    expect(await listPlaceIds(viewer, { sort: 'newest' })).toEqual([newerPlace.id, olderPlace.id]);
  });

  it('sorts by distance in metres, not in degrees', async () => {
    const viewer = await createTestUser(server);
    // At this latitude, 0.01° is 804 m of longitude and 1,112 m of latitude.
    const eastPlace = await createTestPlace(viewer, { lng: TEST_POSITION.lng + 0.01 });
    const farPlace = await createTestPlace(viewer, offsetNorth(900));
    const nearPlace = await createTestPlace(viewer, offsetNorth(700));

    const ids = await listPlaceIds(viewer, { sort: 'distance', ...TEST_POSITION, limit: 1 });

    expect(ids).toEqual([nearPlace.id, eastPlace.id, farPlace.id]);
  });

  it('measures from the city centre without lat and lng', async () => {
    const city = await createTestCity(server);
    const viewer = await createTestUser(server, { cityId: city.id });
    const centralPlace = await createTestPlace(viewer, offsetNorth(100, city));
    const outerPlace = await createTestPlace(viewer, offsetNorth(-200, city));

    expect(await listPlaceIds(viewer, { sort: 'distance' })).toEqual([
      centralPlace.id,
      outerPlace.id,
    ]);
  });

  it.each(['rating', 'distance', 'newest'])(
    'returns every tied place once across pages sorted by %s',
    async (sort) => {
      const viewer = await createTestUser(server);
      const rows = await insertIdenticalPlaces(viewer, 45);

      const ids = await listPlaceIds(viewer, { sort });

      expect(ids.sort()).toEqual(rows.map((row) => row.id).sort());
    },
  );

  it.each(['rating', 'distance', 'newest'])(
    'filters by category and service language when sorted by %s',
    async (sort) => {
      const viewer = await createTestUser(server);
      const place = await createTestPlace(viewer, {
        category: 'service',
        serviceLanguages: ['mandarin', 'cantonese'],
      });
      await createTestPlace(viewer, { category: 'service', serviceLanguages: ['cantonese'] });
      await createTestPlace(viewer, { category: 'shopping', serviceLanguages: ['mandarin'] });

      expect(
        await listPlaceIds(viewer, { sort, category: 'service', serviceLanguage: 'mandarin' }),
      ).toEqual([place.id]);
    },
  );

  it('omits a hidden place', async () => {
    const [creator, viewer] = await createTestUsers(server, 2);
    await setTestPlaceStatus(server, await createTestPlace(creator), 'hidden');

    expect(await listPlaceIds(viewer)).toEqual([]);
  });
});

describe('GET /places/markers', () => {
  it('returns at most MAX_MARKER_COUNT markers and reports the truncation', async () => {
    const viewer = await createTestUser(server);
    await insertIdenticalPlaces(viewer, MAX_MARKER_COUNT + 1);

    const { body } = await viewer.api.get(`/places/markers?cityId=${viewer.cityId}`);

    expect(body.items).toHaveLength(MAX_MARKER_COUNT);
    expect(body.isTruncated).toBe(true);
  });
});

describe('GET /cities/:id/home', () => {
  it('lists topPlaces by rating', async () => {
    const viewer = await createTestUser(server);
    const reviewedPlace = await createTestPlace(viewer);
    const unreviewedPlace = await createTestPlace(viewer);
    await createTestReview(viewer, reviewedPlace);

    const { body } = await viewer.api.get(`/cities/${viewer.cityId}/home`);

    expect(body.topPlaces.map((place) => place.id)).toEqual([reviewedPlace.id, unreviewedPlace.id]);
  });
});
