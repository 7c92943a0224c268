export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** How long fetched data is used without asking the server again. */
export const STALE_TIME_MS = {
  live: 0,
  short: 30 * SECOND_MS,
  long: 10 * MINUTE_MS,
} as const;
