import type { DataProvider, GetListParams, GetListResult, Identifier } from 'react-admin';
import { fetchApi } from './fetchApi';
import { sendIdempotently } from './idempotency';

type ListResponse = { items: [] } & ({ total: number } | { hasNextPage: boolean });

function getRecordPath(resource: string, id: Identifier): string {
  return `/staff/${resource}/${encodeURIComponent(id)}`;
}

async function readJson<Result>(path: string): Promise<Result> {
  return (await fetchApi(new Request(path))).json();
}

async function sendJson<Result>(
  method: string,
  path: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Result> {
  const request = new Request(path, {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (await fetchApi(request)).json();
}

/** Each route has one fixed order, so `sort` is not sent. */
async function getList(resource: string, params: GetListParams): Promise<GetListResult> {
  const query = new URLSearchParams({ ...params.pagination, ...params.filter });
  const list = await readJson<ListResponse>(`/staff/${resource}?${query}`);
  if ('total' in list) return { data: list.items, total: list.total };
  const { page = 1, perPage = 0 } = params.pagination ?? {};
  // Without a total, react-admin labels the last page as if it were full.
  if (!list.hasNextPage) {
    return { data: list.items, total: (page - 1) * perPage + list.items.length };
  }
  return { data: list.items, pageInfo: { hasNextPage: true, hasPreviousPage: page > 1 } };
}

function rejectBulkChange(): Promise<never> {
  return Promise.reject(new Error('The staff API has no bulk update or bulk delete'));
}

/** Maps a resource to GET, POST, PUT and DELETE under /staff/<resource>. */
export const dataProvider: DataProvider = {
  getList,
  getManyReference: (resource, { target, id, filter, pagination }) =>
    getList(resource, { pagination, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({ data: await readJson(getRecordPath(resource, id)) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => readJson<never>(getRecordPath(resource, id)))),
  }),
  create: async (resource, { data }) => ({
    data: await sendIdempotently([resource, data], (header) =>
      sendJson('POST', `/staff/${resource}`, data, header),
    ),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendJson('PUT', getRecordPath(resource, id), data),
  }),
  delete: async (resource, { id, previousData }) => {
    await fetchApi(new Request(getRecordPath(resource, id), { method: 'DELETE' }));
    // The caller chooses the record type, which no value here can be checked against.
    return { data: { ...previousData, id } as never };
  },
  updateMany: rejectBulkChange,
  deleteMany: rejectBulkChange,
};
