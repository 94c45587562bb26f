import { insertMissingRows } from '../../../db/bulkInsert.js';
import { addresses, localities, postcodes } from '../../../db/tables/geocoding.js';
import { convertAddressRecord } from './addressRecord.js';

const BATCH_SIZE = 2000;

const removeDuplicatePoints = (points) => [
  ...new Map(points.map((point) => [`${point.nameKey} ${point.lat} ${point.lng}`, point])).values(),
];

/** Returns how many of the batch's records were new. */
const insertBatch = async (db, batch) => {
  const listRows = (tableName) => batch.flatMap((rows) => rows[tableName]);
  const postcodeRows = listRows('postcodes');
  const centroids = postcodeRows.filter((row) => row.isCentroid);
  const addressPostcodes = postcodeRows.filter((row) => !row.isCentroid);

  await insertMissingRows(db, localities, removeDuplicatePoints(listRows('localities')));
  await insertMissingRows(db, postcodes, addressPostcodes);
  const centroidCount = await insertMissingRows(db, postcodes, centroids);
  return centroidCount + (await insertMissingRows(db, addresses, listRows('addresses')));
};

/**
 * Stores an iterable of address records, holding one batch in memory. Resolves to `{readCount,
 * addedCount, duplicateCount, skips}`, where `skips` maps a reason to `{count, firstLine}`.
 */
export const storeAddressRecords = async (db, records, onProgress) => {
  const summary = { readCount: 0, addedCount: 0, duplicateCount: 0, skips: {} };
  let batch = [];

  const flushBatch = async () => {
    const addedCount = await insertBatch(db, batch);
    summary.addedCount += addedCount;
    summary.duplicateCount += batch.length - addedCount;
    batch = [];
  };

  for await (const record of records) {
    summary.readCount += 1;
    const rows = convertAddressRecord(record);
    if (rows.skipReason) {
      summary.skips[rows.skipReason] ??= { count: 0, firstLine: record.lineNumber };
      summary.skips[rows.skipReason].count += 1;
    } else {
      batch.push(rows);
    }
    if (batch.length === BATCH_SIZE) await flushBatch();
    onProgress?.(summary);
  }
  await flushBatch();
  return summary;
};
