import { readConfig, type Config } from '../src/config.ts';

const NO_LIMIT = '1000000000';

/** Lifts the rate limits, since every request comes from one address and reuses a few phones. */
export function readDevConfig(environment: NodeJS.ProcessEnv): Config {
  return readConfig({
    SIGN_IN_SECRET: 'development-only-sign-in-secret-000',
    SMS_COUNTRIES: 'TR,DE,GB,NL,US',
    SMS_HOURLY_LIMIT_PER_PHONE: NO_LIMIT,
    SMS_HOURLY_LIMIT_PER_ADDRESS: NO_LIMIT,
    SMS_DAILY_LIMIT: NO_LIMIT,
    VERIFY_HOURLY_LIMIT_PER_ADDRESS: NO_LIMIT,
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
