import { sql } from 'drizzle-orm';

import { addresses, localities, postcodes } from '../../../db/tables/geocoding.js';
import { readAddressFile } from './readAddressFile.js';
import { storeAddressRecords } from './storeAddressRecords.js';

const PROGRESS_INTERVAL_ROW_COUNT = 50_000;

const formatSummary = ({ readCount, addedCount, duplicateCount, skips }) => {
  const skippedCount = readCount - addedCount - duplicateCount;
  return [
    `${readCount} rows read, ${addedCount} added, ${duplicateCount} already present, ${skippedCount} skipped`,
    ...Object.entries(skips).map(
      ([reason, { count, firstLine }]) =>
        `  ${count} skipped: ${reason} (first on line ${firstLine})`,
    ),
  ].join('\n');
};

const importFile = async (db, filePath, printLine) => {
  const reportProgress = ({ readCount }) => {
    if (readCount % PROGRESS_INTERVAL_ROW_COUNT === 0) printLine(`${readCount} rows read`);
  };
  const summary = await storeAddressRecords(db, await readAddressFile(filePath), reportProgress);
  printLine(formatSummary(summary));
  if (summary.addedCount + summary.duplicateCount === 0) throw new Error('no row is usable');
};

/** Imports OpenAddresses files in order, and stops at the first that cannot be read. */
export const importAddresses = async (db, filePaths, printLine) => {
  for (const filePath of filePaths) {
    try {
      await importFile(db, filePath, (line) => printLine(`${filePath}: ${line}`));
    } catch (error) {
      // A Drizzle error quotes the whole batch, and holds the database's own error as its cause.
      throw new Error(`cannot import ${filePath}`, { cause: error.cause ?? error });
    }
  }
  await db.execute(sql`analyze ${addresses}, ${postcodes}, ${localities}`);
};
