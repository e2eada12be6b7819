import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';

/** A fault in the environment that the operator must correct. */
export class ConfigError extends Error {}

/** Splits a comma-separated variable. */
function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const limitSchema = z.coerce.number().int().positive();

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const countrySchema = z
  .string()
  .refine(isSupportedCountry, 'must list ISO 3166-1 alpha-2 codes');

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
});

const configSchema = databaseEnvironmentSchema
  .extend({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    SIGN_IN_SECRET: z.string().min(32, 'must have at least 32 characters'),
    TRUSTED_PROXIES: createListSchema(proxySchema).default([]),
    SMS_COUNTRIES: createListSchema(countrySchema).default(['TR']),
    SMS_HOURLY_LIMIT_PER_PHONE: limitSchema.default(5),
    SMS_HOURLY_LIMIT_PER_ADDRESS: limitSchema.default(30),
    SMS_DAILY_LIMIT: limitSchema.default(2000),
    VERIFY_HOURLY_LIMIT_PER_ADDRESS: limitSchema.default(100),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    signInSecret: variables.SIGN_IN_SECRET,
    trustedProxies: variables.TRUSTED_PROXIES,
    smsCountries: variables.SMS_COUNTRIES,
    rateLimits: {
      smsPerPhone: variables.SMS_HOURLY_LIMIT_PER_PHONE,
      smsPerAddress: variables.SMS_HOURLY_LIMIT_PER_ADDRESS,
      smsTotal: variables.SMS_DAILY_LIMIT,
      verifyPerAddress: variables.VERIFY_HOURLY_LIMIT_PER_ADDRESS,
    },
  }));

export type Config = z.output<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Treats an empty variable as unset. The error names each variable and never quotes a value. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  throw new ConfigError(
    result.error.issues
      .map((issue) => `${String(issue.path[0])}: ${issue.message}`)
      .join('\n'),
  );
}

/** Ends an entry point that failed to start; a `ConfigError` prints without a stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
