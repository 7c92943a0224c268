/** A timestamp as the API sends it, `offsetMs` from now, at a venue 4 hours behind UTC. */
export function createTimestamp(offsetMs = 0): string {
  const wallClock = new Date(Date.now() + offsetMs - 4 * 3_600_000);
  return `${wallClock.toISOString().slice(0, 19)}-04:00`;
}
