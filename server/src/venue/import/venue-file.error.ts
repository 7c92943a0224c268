/** Every problem found in a venue file, so that its author can fix them in one pass. */
export class VenueFileError extends Error {
  constructor(readonly problems: string[]) {
    super(`Invalid venue file:\n${problems.map((problem) => `- ${problem}`).join('\n')}`);
    this.name = 'VenueFileError';
  }
}

export function formatFeatureProblem(featureId: string, message: string): string {
  return `feature "${featureId}": ${message}`;
}
