import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create } from 'axios';
import { ApiError, toApiError } from './apiError';

export type ApiClient = AxiosInstance;

interface ServerTimeSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

interface ApiClientOptions {
  baseUrl: string;
  timeoutMs: number;
  getToken: () => Promise<string | null>;
  /** Receives the token that the refused request carried, which may no longer be current. */
  onUnauthorized: (token: string | null) => Promise<void>;
  onServerTime: (sample: ServerTimeSample) => void;
  onNoResponse: () => void;
}

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    sentWith: { token: string | null; atMs: number };
  }
}

/** Every rejection is an ApiError, except a failure to read the token. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = create({ baseURL: options.baseUrl, timeout: options.timeoutMs });

  client.interceptors.request.use(async (config) => {
    const token = await options.getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    config.sentWith = { token, atMs: Date.now() };
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // A captive portal answers 200 with its own page, which must not replace cached data.
      if (String(response.headers['content-type']).includes('html')) {
        options.onNoResponse();
        throw new ApiError('unreachable');
      }
      const sample = readServerTime(response);
      if (sample) options.onServerTime(sample);
      return response;
    },
    async (cause) => {
      const error = toApiError(cause);
      if (!(error instanceof ApiError)) throw error;
      if (error.problem?.status === 401) await options.onUnauthorized(cause.config.sentWith.token);
      if (!error.problem) options.onNoResponse();
      throw error;
    },
  );
  return client;
}

export function withIdempotencyKey(idempotencyKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

function readServerTime({ headers, config }: AxiosResponse): ServerTimeSample | undefined {
  // A cacheable response can carry an old Server-Time.
  if (!String(headers['cache-control']).includes('no-store')) return undefined;
  const serverTimeMs = Number(headers['server-time']);
  if (!serverTimeMs) return undefined;
  return { serverTimeMs, sentAtMs: config.sentWith.atMs, receivedAtMs: Date.now() };
}
