import { Inject } from '@nestjs/common';
import { z } from 'zod';

/** Paths are appended to it, so a trailing slash would double. */
const baseUrlSchema = z.url().transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z
  .object({
    DATABASE_URL: z.url(),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
    DATABASE_QUEUE_LIMIT: z.coerce.number().int().min(1).default(1000),
    JOB_CONCURRENCY: z.coerce.number().int().min(0).default(8),
    JOB_LOCK_TIMEOUT_MS: z.coerce.number().int().min(1000).default(60_000),

    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: baseUrlSchema,
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    IP_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
    TRUSTED_PROXIES: z
      .string()
      .transform((addresses) => addresses.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .optional(),

    AUTH_SECRET: z.string().min(32),
    SIGN_IN_RETURN_SCHEMES: z
      .string()
      .default('homestretch')
      .transform((schemes) => schemes.split(',')),
    GOOGLE_ISSUER_URL: z.url().default('https://accounts.google.com'),
    GOOGLE_CLIENT_ID: z.string().min(1).optional(),
    GOOGLE_CLIENT_SECRET: z.string().min(1).optional(),
    APPLE_ISSUER_URL: z.url().default('https://appleid.apple.com'),
    APPLE_CLIENT_ID: z.string().min(1).optional(),
    APPLE_TEAM_ID: z.string().min(1).optional(),
    APPLE_KEY_ID: z.string().min(1).optional(),
    APPLE_PRIVATE_KEY: z.string().startsWith('-----BEGIN PRIVATE KEY-----').optional(),

    SMTP_URL: z.url(),
    MAIL_FROM: z.string().min(3),

    EXPO_PUSH_URL: baseUrlSchema.optional(),
    EXPO_ACCESS_TOKEN: z.string().min(1).optional(),

    IOS_APP_ID: z.string().min(1).optional(),
    ANDROID_PACKAGE_NAME: z.string().min(1).optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z.string().min(1).optional(),
    APP_STORE_URL: z.url().optional(),
    PLAY_STORE_URL: z.url().optional(),

    PAYMENT_GATEWAY_URL: baseUrlSchema.optional(),
    PAYMENT_GATEWAY_API_KEY: z.string().min(1).optional(),
    PAYMENT_GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(5000),
  })
  .refine((values) => !values.GOOGLE_CLIENT_ID === !values.GOOGLE_CLIENT_SECRET, {
    path: ['GOOGLE_CLIENT_ID'],
    error: 'must be set together with GOOGLE_CLIENT_SECRET',
  })
  .refine(
    (values) =>
      [values.APPLE_TEAM_ID, values.APPLE_KEY_ID, values.APPLE_PRIVATE_KEY].every(
        (value) => !value === !values.APPLE_CLIENT_ID,
      ),
    {
      path: ['APPLE_CLIENT_ID'],
      error: 'must be set together with APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY',
    },
  )
  .refine((values) => !values.PAYMENT_GATEWAY_URL || values.PAYMENT_GATEWAY_API_KEY, {
    path: ['PAYMENT_GATEWAY_API_KEY'],
    error: 'required when PAYMENT_GATEWAY_URL is set',
  });

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentVariables = Record<string, string | undefined>;

export const ENVIRONMENT = Symbol('ENVIRONMENT');

export function InjectEnvironment(): ParameterDecorator {
  return Inject(ENVIRONMENT);
}

/** Throws one error that names every missing or invalid variable. */
export function parseEnvironment(variables: EnvironmentVariables): Environment {
  // An empty value counts as unset. z.coerce would read it as 0, which turns JOB_CONCURRENCY off.
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment (see .env.example). ${issues.join('; ')}`);
  }
  return result.data;
}
