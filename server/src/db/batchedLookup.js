import DataLoader from 'dataloader';

/**
 * Returns `(db, key) => row`, given `selectRows(db, {keys})`. Requests that arrive in the same turn
 * of the event loop share one query. Nothing is cached, so each call reads the current row.
 */
export const defineBatchedLookup = (selectRows, keyField) => {
  const createLoader = (db) => {
    const loadRows = async (keys) => {
      const rows = await selectRows(db, { keys });
      const rowsByKey = new Map(rows.map((row) => [row[keyField], row]));
      return keys.map((key) => rowsByKey.get(key));
    };
    return new DataLoader(loadRows, { cache: false, batchScheduleFn: setImmediate });
  };

  const loaders = new WeakMap();
  return (db, key) => {
    if (!loaders.has(db)) loaders.set(db, createLoader(db));
    return loaders.get(db).load(key);
  };
};
