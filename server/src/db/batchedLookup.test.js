import { expect, test, vi } from 'vitest';

import { defineBatchedLookup } from './batchedLookup.js';

const db = {};

test('simultaneous calls share one query', async () => {
  const selectRows = vi.fn().mockResolvedValue([]);
  const findRow = defineBatchedLookup(selectRows, 'id');

  await Promise.all([findRow(db, 1), findRow(db, 2)]);

  expect(selectRows.mock.calls).toEqual([[db, { keys: [1, 2] }]]);
});

test('each call gets the row of its key, or undefined, whatever the order of the rows', async () => {
  const findRow = defineBatchedLookup(async () => [{ id: 3 }, { id: 1 }], 'id');

  const rows = await Promise.all([1, 2, 3, 1].map((id) => findRow(db, id)));

  expect(rows).toEqual([{ id: 1 }, undefined, { id: 3 }, { id: 1 }]);
});

test('a later call reads the row again', async () => {
  const selectRows = vi
    .fn()
    .mockResolvedValueOnce([{ id: 1 }])
    .mockResolvedValueOnce([]);
  const findRow = defineBatchedLookup(selectRows, 'id');
  await findRow(db, 1);

  expect(await findRow(db, 1)).toBeUndefined();
});

test('a failed query rejects each of its calls', async () => {
  const reason = new Error('connection lost');
  const findRow = defineBatchedLookup(() => Promise.reject(reason), 'id');

  const results = await Promise.allSettled([findRow(db, 1), findRow(db, 2)]);

  expect(results).toMatchObject([{ reason }, { reason }]);
});
