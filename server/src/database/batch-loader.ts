import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Joins the lookups that concurrent requests make in one turn of the event loop into one query.
 * Nothing is cached: each query starts after its lookups were requested, so no row is stale.
 */
export function createBatchLoader<Row>(
  findRows: (keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): DataLoader<string, Row | undefined> {
  return new DataLoader(
    async (keys) => {
      const rowsByKey = new Map((await findRows([...keys])).map((row) => [getKey(row), row]));
      return keys.map((key) => rowsByKey.get(key));
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
}
