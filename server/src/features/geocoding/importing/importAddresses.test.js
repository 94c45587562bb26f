import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer.js';
import { addresses, postcodes } from '../../../db/tables/geocoding.js';
import { importAddresses } from './importAddresses.js';
import { loadBundledAddresses } from './loadBundledAddresses.js';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE';
const CSV = `${HEADER}
-73.56,45.507,1008,Rue Clark,,Montréal,H2Z 1A1
-71.061,42.351,20-24,Beach St,,Boston,02111
`;
const EXPECTED_ROWS = [
  { lat: 45.507, lng: -73.56, firstNumber: 1008, streetName: 'rueclark', cityKey: 'montreal' },
  { lat: 42.351, lng: -71.061, lastNumber: 24, streetName: 'beach', postcode: '2111' },
];

const formatFeature = (line) => {
  const [lng, lat, number, street, unit, city, postcode] = line.split(',');
  const geometry = { type: 'Point', coordinates: [Number(lng), Number(lat)] };
  const properties = { number, street, unit, city, postcode };
  return JSON.stringify({ type: 'Feature', properties, geometry });
};
const GEOJSON = CSV.trim().split('\n').slice(1).map(formatFeature).join('\n');

const { db } = await startTestServer();
const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-addresses-'));
afterAll(() => rm(directory, { recursive: true }));
beforeEach(() => db.delete(addresses));

/** Resolves to the printed output. */
const importContent = async (content, fileName = 'addresses.csv') => {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  const lines = [];
  await importAddresses(db, [filePath], (line) => lines.push(line));
  return lines.join('\n');
};

const listAddresses = () => db.select().from(addresses).orderBy(addresses.id);

describe('importAddresses', () => {
  it.each([
    ['CSV', CSV],
    ['gzipped CSV', gzipSync(CSV), 'addresses.csv.gz'],
    ['line-delimited GeoJSON', GEOJSON, 'addresses.geojson'],
    ['gzipped GeoJSON with a byte-order mark', gzipSync(`\uFEFF${GEOJSON}`), 'a.geojson.gz'],
    ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['quoted fields', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['a lower-case header', CSV.replace(HEADER, HEADER.toLowerCase())],
    ['a title above the header', `Addresses\n\n${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,,,,\n')],
    ['a postcode without its leading zero', CSV.replace('02111', '2111')],
  ])('reads %s', async (_, content, fileName) => {
    const output = await importContent(content, fileName);

    expect(output).toContain('2 rows read, 2 added, 0 already present, 0 skipped');
    expect(await listAddresses()).toMatchObject(EXPECTED_ROWS);
  });

  it('adds nothing when repeated', async () => {
    await importContent(CSV);
    const expectedRows = await listAddresses();

    const output = await importContent(CSV);

    expect(output).toContain('0 added, 2 already present');
    expect(await listAddresses()).toEqual(expectedRows);
  });

  it('stores a row with only a postcode as a centroid', async () => {
    await db.delete(postcodes);

    await importContent('LON,LAT,POSTCODE\n-0.131,51.512,W1D 5AA');

    expect(await db.select().from(postcodes)).toMatchObject([{ code: 'w1d5aa', isCentroid: true }]);
  });

  it('imports every row of a file that spans several batches', async () => {
    const lines = Array.from({ length: 4500 }, (_, index) => `-71,42,${index + 1},Beach St,,,`);

    await importContent([HEADER, ...lines].join('\n'));

    expect(await db.$count(addresses)).toBe(4500);
  });

  it('prints progress before the summary', async () => {
    const output = await importContent(CSV + 'x,,,,,,\n'.repeat(50_000));

    expect(output).toMatch(/: 50000 rows read\n.*: 50002 rows read/);
  });

  it.each([
    [',42,1,Beach St,,,', 'LON or LAT is not a number'],
    ['49.2,-123.1,1,Main St,,,', 'LON or LAT is out of range'],
    ['0,0,1,Beach St,,,', 'LON and LAT are both 0'],
    ['-71,42,1,,,Boston,', 'STREET and POSTCODE are both empty'],
    ['-71,42,05-Jul,Beach St,,,', 'NUMBER is not a house number'],
    [`-71,42,1,${'a'.repeat(151)},,,`, 'a field has more than 150 characters'],
    ['-71,06,42,35,1,Beach St,,Boston,02111', 'the row has more fields than the header'],
  ])('skips and reports invalid row %#', async (line, expectedReason) => {
    const output = await importContent(`${CSV}${line}\n${line}\n`);

    expect(output).toContain(`2 skipped: ${expectedReason} (first on line 4)`);
    expect(await listAddresses()).toMatchObject(EXPECTED_ROWS);
  });

  it('skips and reports a row that is not UTF-8', async () => {
    const output = await importContent(Buffer.from(CSV, 'latin1'));

    expect(output).toContain('1 skipped: the text is not UTF-8 (first on line 2)');
  });

  it.each([
    ['{"type":', 'the line is not a GeoJSON Feature'],
    ['{"type":"Feature","properties":{},"geometry":null}', 'the geometry is not a Point'],
  ])('skips and reports the GeoJSON line %s', async (line, expectedReason) => {
    const output = await importContent(`${GEOJSON}\n${line}`);

    expect(output).toContain(`1 skipped: ${expectedReason} (first on line 3)`);
  });

  it.each([
    ['an empty file', '', /empty/],
    ['a header without rows', HEADER, /no row is usable/],
    ['a missing LAT column', CSV.replace('LAT', 'Y'), /LON and LAT/],
    ['a missing STREET column', CSV.replace('STREET', 'ROAD'), /NUMBER and STREET/],
    ['UTF-16', Buffer.from(CSV, 'utf16le'), /UTF-8/],
    ['an unclosed quote', `${CSV}-71,42,1,"Beach St`, /Quote Not Closed/],
    ['a FeatureCollection', '{"type":"FeatureCollection","features":[]}', /one Feature a line/],
    ['a truncated gzip file', gzipSync(CSV).subarray(0, -10), /end of file/, 'a.csv.gz'],
    ['truncated gzipped GeoJSON', gzipSync(GEOJSON).subarray(0, -10), /end of file/, 'a.json.gz'],
  ])('rejects %s and names the cause', async (_, content, expectedMessage, fileName) => {
    await expect(importContent(content, fileName)).rejects.toMatchObject({
      cause: { message: expect.stringMatching(expectedMessage) },
    });
  });

  it('rejects a missing file and names it', async () => {
    const filePath = path.join(directory, 'missing.csv.gz');

    await expect(importAddresses(db, [filePath])).rejects.toThrow(`cannot import ${filePath}`);
  });
});

describe('loadBundledAddresses', () => {
  it('does not read a package that is already loaded', async () => {
    await loadBundledAddresses(db);

    expect(await db.$count(addresses)).toBe(0);
  });
});
