import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';

const MAX_HEADER_LINE_NUMBER = 20;
const MAX_RECORD_LENGTH = 100_000;

const COLUMN_ALIASES = { longitude: 'lon', lng: 'lon', latitude: 'lat' };
const DELIMITERS = [',', ';', '\t', '|'];

// An error also destroys the returned stream, so its reader gets it and the callback can be empty.
const pipeStream = (source, transform) => pipeline(source, transform, () => {});

const openFile = (filePath) => {
  const stream = createReadStream(filePath);
  return /\.gz$/i.test(filePath) ? pipeStream(stream, createGunzip()) : stream;
};

/** Yields the lines that are not blank. `trim` also removes a byte-order mark. */
async function* readLines(filePath) {
  const input = openFile(filePath);
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() !== '') yield { text: line.trim(), lineNumber };
  }
}

const normalizeColumnName = (name) => {
  const key = name.toLowerCase().replace(/[^a-z]/g, '');
  return COLUMN_ALIASES[key] ?? key;
};

const parseFeature = (text) => {
  try {
    const { geometry, properties } = JSON.parse(text);
    if (geometry?.type !== 'Point') return { skipReason: 'the geometry is not a Point' };
    const fields = Object.entries(properties).map(([name, value]) => [name.toLowerCase(), value]);
    const [lon, lat] = geometry.coordinates;
    return { ...Object.fromEntries(fields), lon, lat };
  } catch {
    return { skipReason: 'the line is not a GeoJSON Feature' };
  }
};

async function* readGeoJsonRecords(filePath) {
  for await (const { text, lineNumber } of readLines(filePath)) {
    yield { ...parseFeature(text), lineNumber };
  }
}

async function* readCsvRecords(filePath, { delimiter, columns, lineNumber }) {
  const parser = parse({
    delimiter,
    bom: true,
    from_line: lineNumber + 1,
    info: true,
    max_record_size: MAX_RECORD_LENGTH,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  for await (const { record: values, info } of pipeStream(openFile(filePath), parser)) {
    const record = { lineNumber: info.lines };
    columns.forEach((column, index) => (record[column] = values[index]));
    if (values.slice(columns.length).some(Boolean)) {
      record.skipReason = 'the row has more fields than the header';
    }
    yield record;
  }
}

const findHeader = (lines) =>
  lines
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => ({
        delimiter,
        columns: line.split(delimiter).map(normalizeColumnName),
        lineNumber: index + 1,
      })),
    )
    .find(({ columns }) => columns.includes('lon') && columns.includes('lat'));

const requireHeader = (text) => {
  const header = findHeader(text.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER));
  if (!header) {
    throw new Error(`no header with LON and LAT in the first ${MAX_HEADER_LINE_NUMBER} lines`);
  }
  const [hasNumber, hasStreet, hasPostcode] = ['number', 'street', 'postcode'].map((column) =>
    header.columns.includes(column),
  );
  if (hasNumber !== hasStreet || (!hasStreet && !hasPostcode)) {
    throw new Error('the header must have both NUMBER and STREET, or POSTCODE without them');
  }
  return header;
};

const readFirstChunk = async (filePath) => {
  for await (const chunk of openFile(filePath)) return chunk.toString();
  throw new Error('the file is empty');
};

/**
 * Resolves to an async iterable over an OpenAddresses file. Each record has lower-case fields and
 * a `lineNumber`, or a `skipReason` when its line is malformed.
 */
export const readAddressFile = async (filePath) => {
  const text = await readFirstChunk(filePath);
  if (text.includes('\0')) {
    throw new Error('the file must be UTF-8 text, or gzipped with a name that ends in .gz');
  }
  if (!/^\s*[[{]/.test(text)) return readCsvRecords(filePath, requireHeader(text));
  if (/^\s*\[|"FeatureCollection"/.test(text)) {
    throw new Error('GeoJSON must have one Feature a line, not an array or a FeatureCollection');
  }
  return readGeoJsonRecords(filePath);
};
