/**
 * The time of a change that a phone made offline. It is capped at `now`: a future time would win
 * against every later change until it had passed.
 */
export function parseChangeTime(timestamp: string, now: Date): Date {
  return new Date(Math.min(Math.max(0, Date.parse(timestamp)), now.getTime()));
}
