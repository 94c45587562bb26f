import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getFixturePosition, loadAddressFixture } from '../../../test/addressFixture.js';
import { createTestUser, createTestUsers, findCityByName } from '../../../test/factories.js';
import { createTestPlace, setTestPlaceStatus } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
await loadAddressFixture(server);
const viewer = await createTestUser(server);

const sendGeocode = (user, address, cityId = user.cityId) =>
  user.api.post('/geocode', { address, cityId });

const geocodeInCity = async (cityName, address) =>
  sendGeocode(viewer, address, (await findCityByName(server, cityName)).id);

describe('precision address', () => {
  it.each([
    ['Toronto', 'Unit 5, 280 Spadina Ave', 'spadina280'],
    ['Toronto', '5-280 Spadina Avenue', 'spadina280'],
    ['Toronto', '280 spadina av. #5，Toronto ON', 'spadina280'],
    ['Toronto', '２８０　Ｓｐａｄｉｎａ　Ａｖｅ', 'spadina280'],
    ['Toronto', 'Unit 5 – 280 Spadina Ave', 'spadina280'],
    ['Toronto', '#1203-280 Spadina Ave 2nd floor', 'spadina280'],
    ['Toronto', '多伦多280 Spadina Ave 2楼', 'spadina280'],
    ['Toronto', '280 Spadina Ave 二樓', 'spadina280'],
    ['Toronto', '99 Noodles, 280 Spadina Ave', 'spadina280'],
    ['Toronto', '280 spadina ave toronto ontario m5t3a5 canada', 'spadina280'],
    ['Toronto', '280Spadina Ave basement', 'spadina280'],
    ['Toronto', '#280 Spadina Ave, Lower Level', 'spadina280'],
    ['Toronto', 'Units 5&6, 280 Spadina Ave', 'spadina280'],
    ['Toronto', '5 280 Spadina Ave', 'spadina280'],
    ['Toronto', '280-284 Spadina Ave Units 5-6', 'spadina280'],
    ['Toronto', '多伦多Spadina Avenue 280號', 'spadina280'],
    ['Toronto', 'One Dundas St W', 'dundasWest1'],
    ['Toronto', '100 Queen Street West', 'queenWest100'],
    ['Toronto', '700 Saint Clair Av. W.', 'stClair700'],
    ['Toronto', '40 Queensway Toronto', 'queensway40'],
    ['Toronto', '3200 Midland, Scarborough', 'midland3200'],
    ['Toronto', '5000 Hwy 7 East, Markham', 'highway5000'],
    ['Vancouver', '1000 15 Avenue West', 'vancouver1000'],
    ['New York', '136-20 Roosevelt Ave, Flushing, NY 11354', 'roosevelt13620'],
    ['New York', '13620 Roosevelt Avenue', 'roosevelt13620'],
    ['New York', '200 Broadway, Manhattan', 'broadwayManhattan200'],
    ['Chicago', '12002 South LaSalle, Chicago, IL 60628-1234', 'laSalle12000'],
    ['Melbourne', 'Shop 1-2, 106-112 Bourke St', 'bourke106'],
    ['Melbourne', '3/108 Bourke St, Melbourne VIC 3000', 'bourke106'],
    ['Melbourne', 'Shop 3.05, 108 Bourke St', 'bourke106'],
    ['Melbourne', '20 Errol St North Melbourne', 'errol20'],
    ['Sydney', '10 George St, Burwood', 'georgeBurwood10'],
    ['Sydney', '10 George St NSW 2016', 'georgeRedfern10'],
    ['London', 'Flat B, 12a Kings Rd, Chelsea, sw34aa', 'kings12a'],
    ['London', '12 A Kings Road', 'kings12a'],
    ['Singapore', 'Blk 226 Ang Mo Kio Ave 1 #01-23 S560226', 'angMoKio226'],
    ['Singapore', 'Blk226 Ang Mo Kio Ave 1', 'angMoKio226'],
    ['Paris', '44, avenue de Choisy 75013 Paris', 'choisy44'],
    ['Berlin', 'Kantstr. 30, 10623 Berlin', 'kant30'],
  ])('in %s matches %s', async (cityName, address, rowName) => {
    const { body } = await geocodeInCity(cityName, address);

    expect(body).toMatchObject({ ...getFixturePosition(rowName), precision: 'address' });
  });

  it('matches a bundled address', async () => {
    const { status, body } = await geocodeInCity('Washington', '1745 T St SE');

    expect(status).toBe(200);
    expect(body).toMatchObject({ lat: 38.86703, lng: -76.97923, precision: 'address' });
  });
});

describe('precision street', () => {
  it('interpolates between two house numbers', async () => {
    const { body } = await geocodeInCity('Toronto', '290 Spadina Ave');

    expect(body).toMatchObject({ lat: expect.closeTo(43.653, 6), precision: 'street' });
  });

  it.each([
    ['the number is just past the last known one', 'Toronto', '310 Spadina Ave', 'spadina300'],
    ['the number has an unknown suffix', 'Toronto', '280B Spadina Ave', 'spadina280'],
    ['the address exists twice', 'Toronto', '50 Church St', 'churchDowntown50'],
    ['the omitted street type is ambiguous', 'Toronto', '280 Spadina', 'spadinaRoad280'],
    ['the number is a unit or a range', 'Toronto', '3200-2 Midland Ave', 'midland2'],
    ['the direction is omitted', 'Toronto', '100 Queen St', 'queenWest100'],
    ['the locality is unknown', 'Toronto', '10 Main St, Nosuchville', 'main10'],
    ['the postcode is not near the city', 'Toronto', '10 Main St K1A 0B1', 'main10'],
    ['another street has the next number', 'New York', '200 Broadway', 'broadwayManhattan200'],
    ['the borough lacks the number', 'New York', '200 Broadway, Brooklyn', 'broadwayBrooklyn198'],
    ['there is no house number', 'Sydney', 'George St, Redfern', 'georgeRedfern10'],
    ['the data has neighbourhoods only', 'Tokyo', '東京都豊島区西池袋１−２−３', 'nishiIkebukuro1'],
  ])('is returned when %s', async (_, cityName, address, rowName) => {
    const { body } = await geocodeInCity(cityName, address);

    expect(body).toMatchObject({ ...getFixturePosition(rowName), precision: 'street' });
  });
});

describe('precision postcode', () => {
  it.each([
    ['Toronto', '1 Nosuch St, M5T 9Z9', { lat: 43.6497, lng: -79.3952 }],
    ['Boston', '02215', { lat: 42.3471, lng: -71.1027 }],
    ['Sydney', '1 Nosuch St, Chatswood 2067', { lat: expect.closeTo(-33.8, 1) }],
    ['London', '1 Nosuch Street, w1d 5aa', getFixturePosition('londonPostcode')],
  ])('in %s falls back to the postcode of %s', async (cityName, address, expectedPosition) => {
    const { body } = await geocodeInCity(cityName, address);

    expect(body).toMatchObject({ ...expectedPosition, precision: 'postcode' });
  });
});

describe('address_not_found', () => {
  it.each([
    ['an unknown street', 'Toronto', '280 Nosuch Ave, Toronto'],
    ['a similar street name', 'Toronto', '280 Spadena Ave'],
    ['another street type', 'Toronto', '280 Spadina Cres'],
    ['the opposite direction', 'Toronto', '100 Queen St E'],
    ['a longer street name', 'Toronto', '90 Victoria Park Ave'],
    ['a number far from every known one', 'Toronto', '9000 Spadina Ave'],
    ['a street of a distant city', 'Vancouver', '280 Spadina Ave'],
    ['a street of another suburb', 'Toronto', '10 Main St, Markham'],
    ['a street of the neighbouring metropolis', 'Markham', '10 Main St, Markham'],
    ['another city named in Chinese', 'Toronto', '万锦 10 Main St'],
    ['a distant city named in the address', 'Toronto', '10 Main St, Ottawa'],
    ['the name of the city', 'Toronto', 'Toronto'],
    ['punctuation', 'Toronto', "%_',"],
  ])('is returned for %s', async (_, cityName, address) => {
    const { status, body } = await geocodeInCity(cityName, address);

    expect([status, body.error?.code]).toEqual([404, 'address_not_found']);
  });
});

describe('addresses of places', () => {
  it.each([
    ['Unit 8, 4300 Steeles Ave E, Toronto', '4300 steeles avenue east'],
    ['太古廣場二樓', '太古广场二楼'],
  ])('finds %s as %s with precision street', async (placeAddress, address) => {
    const [creator, member] = await createTestUsers(server, 2);
    const { lat, lng } = await createTestPlace(creator, { address: placeAddress });

    const { body } = await sendGeocode(member, address);

    expect(body).toMatchObject({ lat, lng, precision: 'street' });
  });

  it('ignores a hidden place', async () => {
    const creator = await createTestUser(server);
    const place = await createTestPlace(creator);
    await setTestPlaceStatus(server, place, 'hidden');

    expect((await sendGeocode(creator, place.address)).status).toBe(404);
  });

  it('prefers an imported address to the pin of a place', async () => {
    const creator = await createTestUser(server);
    await createTestPlace(creator, { address: '280 Spadina Ave', lat: 43.7, lng: -79.5 });

    const { body } = await sendGeocode(creator, '280 Spadina Ave');

    expect(body).toMatchObject(getFixturePosition('spadina280'));
  });
});

describe('input', () => {
  it.each([
    ['\u3000', { code: 'required' }],
    ['1'.repeat(201), { code: 'too_long', limit: 200 }],
  ])('returns 400 for invalid address %#', async (address, expectedError) => {
    const { body } = await sendGeocode(viewer, address);

    expect(body.error.fields).toEqual({ address: expectedError });
  });

  it('returns 400 for an unknown cityId', async () => {
    const { body } = await sendGeocode(viewer, '280 Spadina Ave', randomUUID());

    expect(body.error.fields).toEqual({ cityId: { code: 'invalid' } });
  });

  it('returns 200 or 404 for any sequence of address fragments', async () => {
    const fragments = [
      ...' ,-/#0号',
      '999999',
      '280',
      ' Spadina',
      ' Ave',
      ' W',
      'the ',
      '丁目',
      '十',
    ];
    const addressArbitrary = fc
      .string({ unit: fc.constantFrom(...fragments), maxLength: 12 })
      .filter((address) => address.trim() !== '');
    const cityArbitrary = fc.constantFrom('Toronto', 'New York', 'Berlin', 'Tokyo');

    await fc.assert(
      fc.asyncProperty(cityArbitrary, addressArbitrary, async (cityName, address) => {
        expect([200, 404]).toContain((await geocodeInCity(cityName, address)).status);
      }),
      { seed: 1, numRuns: 100, examples: [['New York', '999999-999999 Main St']] },
    );
  });
});
