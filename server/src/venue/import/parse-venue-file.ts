import type { z } from 'zod';

import { findReferenceProblems } from './find-reference-problems.js';
import { formatFeatureProblem, VenueFileError } from './venue-file.error.js';
import {
  areaFeatureSchema,
  connectorFeatureSchema,
  featureCollectionSchema,
  featureHeaderSchema,
  labelFeatureSchema,
  pathFeatureSchema,
  poiFeatureSchema,
  treesFeatureSchema,
  type VenueFile,
} from './venue-file.schema.js';

/** Validates the parsed JSON of a venue file. Throws `VenueFileError`. */
export function parseVenueFile(json: unknown): VenueFile {
  const collection = featureCollectionSchema.safeParse(json);
  if (!collection.success) throw new VenueFileError(collection.error.issues.map(formatIssue));

  const problems: string[] = [];
  const featuresWithKind = collection.data.features.map((feature, index) => {
    const id = typeof feature.id === 'string' ? feature.id : `features[${index}]`;
    const header = featureHeaderSchema.safeParse(feature);
    if (!header.success) problems.push(...formatFeatureIssues(id, header.error));
    return { id, feature, kind: header.data?.properties.kind };
  });

  function parseFeatures<Feature>(kind: string, schema: z.ZodType<Feature>): Feature[] {
    return featuresWithKind
      .filter((entry) => entry.kind === kind)
      .flatMap(({ id, feature }) => {
        const result = schema.safeParse(feature);
        if (result.success) return [result.data];
        problems.push(...formatFeatureIssues(id, result.error));
        return [];
      });
  }

  const file: VenueFile = {
    name: collection.data.name,
    pois: parseFeatures('poi', poiFeatureSchema),
    paths: parseFeatures('path', pathFeatureSchema),
    connectors: parseFeatures('connector', connectorFeatureSchema),
    areas: parseFeatures('area', areaFeatureSchema),
    labels: parseFeatures('label', labelFeatureSchema),
    trees: parseFeatures('trees', treesFeatureSchema),
  };
  // A rejected feature is missing from `file`, so references to it would be reported falsely.
  if (problems.length === 0) problems.push(...findReferenceProblems(file));
  if (problems.length > 0) throw new VenueFileError(problems);
  return file;
}

function formatFeatureIssues(featureId: string, error: z.ZodError): string[] {
  return error.issues.map((issue) => formatFeatureProblem(featureId, formatIssue(issue)));
}

function formatIssue(issue: z.core.$ZodIssue): string {
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}
