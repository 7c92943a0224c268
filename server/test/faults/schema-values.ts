/** The JSON Schema keywords that the OpenAPI document uses for input. */
export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

/** Valid values by field name, for the fields whose rules the schema does not state in full. */
export type Examples = Record<string, unknown>;

interface Variant {
  label: string;
  value: unknown;
  /** False for an extreme value that the schema allows. */
  isInvalid: boolean;
}

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EXAMPLE_BY_FORMAT: Examples = {
  uuid: UNKNOWN_ID,
  date: '2027-06-01',
  'date-time': '2027-06-01T12:00:00-04:00',
};

const EXTREMES_BY_FORMAT: Record<string, string[]> = {
  uuid: [UNKNOWN_ID, 'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
};

const EXTREME_TEXTS = ['', 'unknown', '\ud800 lone surrogate', `'"\\%_{}<b>$1`];

const VALUE_BY_TYPE: Examples = {
  string: 'text',
  number: 7,
  boolean: true,
  array: [['text']],
  object: { toString: 1 },
  null: null,
};

export function createExample(schema: Schema, name: string, examples: Examples): unknown {
  if (name in examples) return examples[name];
  if (schema.enum) return schema.enum[0];
  switch (getTypes(schema)[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key) || key in examples)
          .map(([key, property]) => [key, createExample(property, key, examples)]),
      );
    case 'array':
      return Array(schema.minItems ?? 1).fill(createExample(schema.items ?? {}, '', examples));
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return EXAMPLE_BY_FORMAT[schema.format ?? ''] ?? 'x'.repeat(schema.minLength || 1);
  }
}

/** Copies of the valid `example` with one value replaced, at every depth. */
export function createVariants(schema: Schema, example: unknown, examples: Examples): Variant[] {
  const propertyVariants = Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
    createVariants(property, createExample(property, key, examples), examples).map((variant) => ({
      ...variant,
      label: `${key} ${variant.label}`,
      value: { ...(example as object), [key]: variant.value },
    })),
  );
  const [firstItem, ...otherItems] = Array.isArray(example) ? example : [];
  const itemVariants = (schema.items ? createVariants(schema.items, firstItem, examples) : []).map(
    (variant) => ({
      ...variant,
      label: `[0] ${variant.label}`,
      value: [variant.value, ...otherItems],
    }),
  );
  return [
    ...listWrongTypeValues(schema).map((value) => createVariant(value, true)),
    ...createValueVariants(schema, firstItem),
    ...propertyVariants,
    ...itemVariants,
  ];
}

/** Variants of the right type, which also apply to URLs and forms, where every value is text. */
export function createValueVariants(schema: Schema, item?: unknown): Variant[] {
  return [
    ...listInvalidValues(schema, item).map((value) => createVariant(value, true)),
    ...listExtremeValues(schema, item).map((value) => createVariant(value, false)),
  ];
}

function listWrongTypeValues(schema: Schema): unknown[] {
  return Object.entries(VALUE_BY_TYPE)
    .filter(([type]) => !getTypes(schema).includes(type))
    .map(([, value]) => value);
}

function listInvalidValues(schema: Schema, item: unknown): unknown[] {
  const { minimum, maximum, maxLength = 5000, maxItems = 1000 } = schema;
  switch (getTypes(schema)[0]) {
    case 'string':
      return [
        'NUL \0 character',
        'x'.repeat(maxLength + 1),
        ...(schema.format || schema.pattern || schema.enum ? ['not / valid'] : []),
        ...(schema.format === 'date' ? ['2027-02-30'] : []),
      ];
    case 'number':
      return [
        'NaN',
        1e30,
        ...(minimum === undefined ? [] : [minimum - 1]),
        ...(maximum === undefined ? [] : [maximum + 1]),
        ...([schema.type].flat().includes('integer') ? [1.5] : []),
      ];
    case 'array':
      return [Array(maxItems + 1).fill(item)];
    default:
      return [];
  }
}

function listExtremeValues(schema: Schema, item: unknown): unknown[] {
  switch (getTypes(schema)[0]) {
    case 'string':
      return schema.enum ?? EXTREMES_BY_FORMAT[schema.format ?? ''] ?? EXTREME_TEXTS;
    case 'number':
      return [schema.minimum, schema.maximum].filter((bound) => bound !== undefined);
    case 'array':
      return [[], [item, item]];
    case 'object':
      return [{}];
    default:
      return [];
  }
}

function createVariant(value: unknown, isInvalid: boolean): Variant {
  return { label: `= ${String(JSON.stringify(value)).slice(0, 40)}`, value, isInvalid };
}

function getTypes({ type = 'string' }: Schema): string[] {
  return [type].flat().map((name) => (name === 'integer' ? 'number' : name));
}
