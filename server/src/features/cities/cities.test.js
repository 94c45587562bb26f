import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestUser, findCityByName } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';
import { cities } from '../../db/tables/cities.js';
import { loadCities } from './loadCities.js';

const server = await startTestServer();
const viewer = await createTestUser(server, { cityId: null });

const listCityLabels = async (query) => {
  const { items } = await requireSuccess(viewer.api.get(`/cities?${new URLSearchParams(query)}`));
  return items.map((city) => `${city.nameEn}, ${city.countryCode}`);
};

describe('GET /cities?q=', () => {
  it.each([
    ['toronto', 'Toronto, CA'],
    ['ＴＯＲ', 'Toronto, CA'],
    ['多伦多', 'Toronto, CA'],
    ['多倫多', 'Toronto, CA'],
    ['duolunduo', 'Toronto, CA'],
    ['Duō lún duō', 'Toronto, CA'],
    ['士嘉堡', 'Toronto, CA'],
    ['luoshanji', 'Los Angeles, US'],
    ['dubolin', 'Dublin, IE'],
    ['三藩市', 'San Francisco, US'],
    ['雪梨', 'Sydney, AU'],
    ['多伦多市', 'Toronto, CA'],
    ['硅谷', 'San Jose, US'],
    ['dc', 'Washington, US'],
    ['nyc', 'New York, US'],
    ['sao paulo', 'São Paulo, BR'],
    ['lodz', 'Łódź, PL'],
    ['saint louis', 'St. Louis, US'],
    ['st andrews', 'Saint Andrews, GB'],
    ['奥克兰', 'Auckland, NZ'],
    ['伦敦', 'London, GB'],
    ['剑桥', 'Cambridge, GB'],
    ['richmond', 'Richmond, CA'],
    ['圣地亚哥', 'San Diego, US'],
    ['york', 'York, GB'],
    ['london ontario', 'London, CA'],
    ['London, ON', 'London, CA'],
    ['London, Ontario, Canada', 'London, CA'],
    ['加拿大 伦敦', 'London, CA'],
    ['安省伦敦', 'London, CA'],
    ['加州 奥克兰', 'Oakland, US'],
    ['蘇格蘭', 'Glasgow, GB'],
    ['澳洲', 'Sydney, AU'],
  ])('ranks first for %s: %s', async (q, expectedLabel) => {
    expect((await listCityLabels({ q }))[0]).toBe(expectedLabel);
  });

  it('lists every city that shares a name', async () => {
    expect(await listCityLabels({ q: '奥克兰', limit: 2 })).toEqual([
      'Auckland, NZ',
      'Oakland, US',
    ]);
  });

  it('does not match the end of a region name', async () => {
    expect(await listCityLabels({ q: '加州' })).not.toContain('Omaha, US');
  });

  it.each(['%', '_', "'", 'zzzz'])('returns no city for %s', async (q) => {
    expect(await listCityLabels({ q })).toEqual([]);
  });
});

describe('GET /cities?lat=&lng=', () => {
  it('lists the metropolis before the suburb at the position', async () => {
    const labels = await listCityLabels({ lat: 43.8668, lng: -79.2663, limit: 5 });

    expect(labels[0]).toBe('Toronto, CA');
    expect(labels).toContain('Markham, CA');
  });

  it('lists a separate city before a distant metropolis', async () => {
    expect((await listCityLabels({ lat: 43.25, lng: -79.87 }))[0]).toBe('Hamilton, CA');
  });

  it('returns 400 when lng is missing', async () => {
    const { status, body } = await viewer.api.get('/cities?lat=43');

    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ lng: { code: 'required' } });
  });
});

describe('GET /cities', () => {
  it('starts with the featured cities', async () => {
    expect(await listCityLabels({ limit: 3 })).toEqual([
      'Toronto, CA',
      'Vancouver, CA',
      'New York, US',
    ]);
  });

  it.each(['q=', 'lat=1.3&lng=103.8'])('pages through every city once for %s', async (query) => {
    const ids = await listAllIds(viewer, `/cities?limit=50&${query}`);

    expect(ids).toHaveLength(1527);
    expect(new Set(ids).size).toBe(1527);
  });

  it('keeps the order of a search across pages', async () => {
    expect(await listAllIds(viewer, '/cities?q=york&limit=2')).toEqual(
      await listAllIds(viewer, '/cities?q=york&limit=50'),
    );
  });
});

describe('loadCities', () => {
  it('names the region in both Chinese scripts', async () => {
    expect(await findCityByName(server, 'Los Angeles')).toMatchObject({
      regionZh: '加利福尼亚州',
      regionZhHant: '加利福尼亞州',
    });
  });

  it('updates an existing row and keeps its id', async () => {
    const city = await findCityByName(server, 'Ottawa');
    await server.db.update(cities).set({ nameZh: '旧名' }).where(eq(cities.id, city.id));

    await loadCities(server.db);

    expect(await findCityByName(server, 'Ottawa')).toEqual(city);
  });
});
