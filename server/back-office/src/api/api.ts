import createClient from 'openapi-fetch';
import type { paths } from './api.generated';
import { fetchApi } from './fetchApi';

/** The typed client, for actions and live screens: `getData(api.POST('/staff/…', { body }))`. */
export const api = createClient<paths>({ fetch: (request) => fetchApi(request) });

/** The response body. A 204 response has none, so await such a call directly. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('Expected a response body, received none');
  return data;
}
