import { z } from 'zod';
import { createTextSchema } from '../../common/schemas.js';

export const POI_TYPES = [
  'parking',
  'restroom',
  'atm',
  'wager_window',
  'concession',
  'landmark',
  'seat_section',
  'gate',
] as const;
export const PATH_TYPES = ['walkway', 'ramp', 'steps', 'tunnel'] as const;
export const CONNECTOR_TYPES = ['elevator', 'stairs', 'escalator'] as const;
export const AREA_TYPES = [
  'grounds',
  'lawn',
  'garden',
  'water',
  'dirt_track',
  'turf_track',
  'marking',
  'road',
  'parking',
  'plaza',
  'building',
  'floor',
  'room',
  'section',
] as const;
export const LABEL_SIZES = ['large', 'medium', 'small'] as const;

export type PoiType = (typeof POI_TYPES)[number];
export type PathType = (typeof PATH_TYPES)[number];
export type ConnectorType = (typeof CONNECTOR_TYPES)[number];
export type AreaType = (typeof AREA_TYPES)[number];
export type LabelSize = (typeof LABEL_SIZES)[number];

const idSchema = z
  .string()
  .max(64)
  .regex(/^[a-z0-9]+([-_][a-z0-9]+)*$/, 'must be lowercase letters and digits, joined by - or _');
export const nameSchema = createTextSchema(1, 80);
export const storySchema = createTextSchema(1, 2000);
export const tourOrderSchema = z.int().min(1).max(1000);
const levelSchema = z.int().min(-9).max(99);

// Path traversal is refused because the importer reads this file and publishes its contents.
const relativePathSchema = z
  .string()
  .min(1)
  .refine(
    (path) => !/^\/|[\\:]/.test(path) && !path.split('/').includes('..'),
    'must be a relative path inside the directory of the venue file',
  );

// GeoJSON allows an altitude as a third element, which GIS tools often export.
const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lng, lat]) => ({ lat, lng }));

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    (ring) => ring[0]?.lat === ring.at(-1)?.lat && ring[0]?.lng === ring.at(-1)?.lng,
    'must end with its first position',
  );

const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

const poiFields = {
  kind: z.literal('poi'),
  name: nameSchema,
  level: levelSchema,
  description: createTextSchema(1, 200).optional(),
  accessible: z.boolean().default(true),
  family: z.boolean().default(false),
  pathId: idSchema.optional(),
};

// Properties are strict: a misspelled `accessible` must not silently default to true.
export const poiFeatureSchema = z.object({
  id: idSchema,
  properties: z.discriminatedUnion('type', [
    z.strictObject({ ...poiFields, type: z.enum(POI_TYPES).exclude(['landmark']) }),
    z.strictObject({
      ...poiFields,
      type: z.literal('landmark'),
      order: tourOrderSchema,
      story: storySchema,
      image: relativePathSchema,
    }),
  ]),
  geometry: pointSchema,
});

export const pathFeatureSchema = z.object({
  id: idSchema,
  properties: z
    .strictObject({
      kind: z.literal('path'),
      type: z.enum(PATH_TYPES),
      name: nameSchema,
      level: levelSchema,
      accessible: z.boolean().optional(),
      widthMeters: z.number().positive().max(50).default(4),
    })
    .refine((path) => !(path.type === 'steps' && path.accessible), {
      path: ['accessible'],
      message: 'cannot be true when type is "steps"',
    }),
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(positionSchema).min(2),
  }),
});

export const connectorFeatureSchema = z.object({
  id: idSchema,
  properties: z.strictObject({
    kind: z.literal('connector'),
    type: z.enum(CONNECTOR_TYPES),
    name: nameSchema,
    levels: z
      .array(levelSchema)
      .min(2)
      .refine((levels) => new Set(levels).size === levels.length, 'must not repeat a level')
      .transform((levels) => [...levels].sort((first, second) => first - second)),
    metersPerLevel: z.number().positive().optional(),
  }),
  geometry: pointSchema,
});

export const areaFeatureSchema = z.object({
  id: idSchema,
  properties: z.strictObject({
    kind: z.literal('area'),
    type: z.enum(AREA_TYPES),
    level: levelSchema.optional(),
    poiId: idSchema.optional(),
    label: nameSchema.optional(),
  }),
  geometry: z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema).min(1) }),
});

export const labelFeatureSchema = z.object({
  id: idSchema,
  properties: z.strictObject({
    kind: z.literal('label'),
    text: nameSchema,
    size: z.enum(LABEL_SIZES).default('medium'),
    level: levelSchema.optional(),
  }),
  geometry: pointSchema,
});

export const treesFeatureSchema = z.object({
  id: idSchema,
  properties: z.strictObject({ kind: z.literal('trees') }),
  geometry: z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema) }),
});

/** The fields that select the schema of a feature. */
export const featureHeaderSchema = z.object({
  type: z.literal('Feature'),
  properties: z.object({ kind: z.enum(['poi', 'path', 'connector', 'area', 'label', 'trees']) }),
});

export const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  name: nameSchema,
  features: z.array(z.looseObject({})),
});

export type PoiFeature = z.output<typeof poiFeatureSchema>;
export type PathFeature = z.output<typeof pathFeatureSchema>;
export type ConnectorFeature = z.output<typeof connectorFeatureSchema>;
export type AreaFeature = z.output<typeof areaFeatureSchema>;
export type LabelFeature = z.output<typeof labelFeatureSchema>;
export type TreesFeature = z.output<typeof treesFeatureSchema>;

/** The validated features of a venue file by kind, each list in file order. */
export interface VenueFile {
  name: string;
  pois: PoiFeature[];
  paths: PathFeature[];
  connectors: ConnectorFeature[];
  areas: AreaFeature[];
  labels: LabelFeature[];
  trees: TreesFeature[];
}
