import { z } from 'zod';
import { AREA_TYPES, LABEL_SIZES, POI_TYPES } from './import/venue-file.schema.js';
import { pathTypeEnum } from './venue.table.js';

const latLngFields = { lat: z.number(), lng: z.number() };
const latLngSchema = z.object(latLngFields).meta({ id: 'LatLng' });
const drawingLevelSchema = z.int().nullable().describe('Null is drawn on every level');

const nodeSchema = z.object({ id: z.string(), ...latLngFields, level: z.int() });

const edgeSchema = z.object({
  fromNodeId: z.string(),
  toNodeId: z.string(),
  meters: z.number(),
  accessible: z.boolean(),
  pathId: z.string(),
});

const pathSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(pathTypeEnum.enumValues),
  levels: z.array(z.int()),
  accessible: z.boolean(),
  widthMeters: z.number(),
  points: z.array(latLngSchema).describe('One point for stairs, an escalator or an elevator'),
});

const poiSchema = z.object({
  id: z.string(),
  type: z.enum(POI_TYPES),
  name: z.string(),
  description: z.string().nullable(),
  ...latLngFields,
  level: z.int(),
  nodeId: z.string(),
  accessible: z.boolean(),
  family: z.boolean(),
});

const shapeSchema = z.object({
  id: z.string(),
  type: z.enum(AREA_TYPES),
  level: drawingLevelSchema,
  poiId: z.string().nullable(),
  rings: z.array(z.array(latLngSchema)).describe('The outline, then any holes'),
});

const labelSchema = z.object({
  id: z.string(),
  text: z.string(),
  size: z.enum(LABEL_SIZES),
  level: drawingLevelSchema,
  ...latLngFields,
});

const landmarkSchema = z.object({
  poiId: z.string(),
  order: z.int(),
  title: z.string(),
  story: z.string(),
  imageUrl: z.string(),
});

export const venueContentSchema = z.object({
  name: z.string(),
  bounds: z.object({ southWest: latLngSchema, northEast: latLngSchema }),
  levels: z.array(z.int()),
  nodes: z.array(nodeSchema),
  edges: z.array(edgeSchema.meta({ id: 'PathEdge' })),
  paths: z.array(pathSchema.meta({ id: 'VenuePath' })),
  pois: z.array(poiSchema.meta({ id: 'Poi' })),
  shapes: z.array(shapeSchema.meta({ id: 'VenueShape' })).describe('In drawing order'),
  labels: z.array(labelSchema.meta({ id: 'VenueLabel' })),
  trees: z.array(latLngSchema),
  landmarks: z.array(landmarkSchema.meta({ id: 'Landmark' })).describe('In tour order'),
});

export const venueSchema = venueContentSchema
  .extend({ version: z.string().describe('A hash of the content. The ETag is W/"<version>".') })
  .meta({ id: 'Venue' });

export const venueStatusSchema = z
  .object({
    venueVersion: z.string().describe('GET /venue has newer data when this differs'),
    closedPoiIds: z.array(z.string()),
    fullPoiIds: z.array(z.string()),
    closedPathIds: z.array(z.string()),
  })
  .meta({ id: 'VenueStatus' });

export type VenueResponse = z.infer<typeof venueSchema>;
export type VenueStatusResponse = z.infer<typeof venueStatusSchema>;
