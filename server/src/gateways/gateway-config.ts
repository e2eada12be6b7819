import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import type { ApnsOptions } from './ApnsTransport.ts';
import type { HttpSmsOptions } from './HttpSmsGateway.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Reports `message` in place of the parser's own error, which could quote a credential. */
function createParsedSchema<Output>(
  parse: (text: string) => Output,
  message: string,
): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: string): string {
  return createPrivateKey(pem)
    .export({ type: 'pkcs8', format: 'pem' })
    .toString();
}

const secureUrlSchema = z.url({ abort: true }).refine((text) => {
  const { protocol, hostname, username, password } = new URL(text);
  const isSecure =
    protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
  return isSecure && !username && !password;
}, 'must be an https URL without a user name or password');

const smsSchema = z
  .object({
    SMS_URL: secureUrlSchema,
    SMS_HEADERS: createParsedSchema(
      (text) => Object.fromEntries(new Headers(JSON.parse(text))),
      'must be a JSON object of header names and values',
    ).default({}),
    SMS_BODY_TEMPLATE: createParsedSchema(
      (text) => JSON.stringify(JSON.parse(text)),
      'must be valid JSON',
    ).pipe(
      z
        .string()
        .includes('{{text}}', 'must contain {{text}}')
        .regex(
          /{{phone(Digits|National)?}}/,
          'must contain {{phone}}, {{phoneDigits}} or {{phoneNational}}',
        ),
    ),
    SMS_SUCCESS_PATTERN: createParsedSchema(
      (text) => new RegExp(text),
      'must be a regular expression',
    ).optional(),
    // Below the app's 10-second timeout, so that the user sees the failure.
    SMS_TIMEOUT_MS: z.coerce.number().int().min(1).max(9000).default(7000),
  })
  .transform((variables): HttpSmsOptions => ({
    url: variables.SMS_URL,
    headers: variables.SMS_HEADERS,
    bodyTemplate: variables.SMS_BODY_TEMPLATE,
    successPattern: variables.SMS_SUCCESS_PATTERN,
    timeoutMs: variables.SMS_TIMEOUT_MS,
  }));

const apnsSchema = z
  .object({
    APNS_KEY_FILE: createParsedSchema(
      (path) => parsePrivateKey(readFileSync(path, 'utf8')),
      'must be the path of a readable .p8 key',
    ),
    APNS_KEY_ID: z.string(),
    APNS_TEAM_ID: z.string(),
    APNS_BUNDLE_ID: z.string().default('app.sirasende'),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  })
  .transform((variables): ApnsOptions => ({
    token: {
      key: variables.APNS_KEY_FILE,
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APNS_TEAM_ID,
    },
    bundleId: variables.APNS_BUNDLE_ID,
    production: variables.APNS_ENVIRONMENT === 'production',
  }));

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(parsePrivateKey),
});

const fcmSchema = z
  .object({
    FCM_SERVICE_ACCOUNT_FILE: createParsedSchema(
      (path) =>
        serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
      'must be the path of a readable service account JSON file',
    ),
    FCM_BASE_URL: secureUrlSchema.default('https://fcm.googleapis.com'),
  })
  .transform(({ FCM_SERVICE_ACCOUNT_FILE: account, FCM_BASE_URL }) => ({
    baseUrl: FCM_BASE_URL,
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
  }));

export interface GatewayConfig {
  sms: HttpSmsOptions;
  apns?: ApnsOptions;
  fcm?: z.output<typeof fcmSchema>;
}

/** SMS is required. A push service is optional, but setting one of its variables requires the rest. */
export function readGatewayConfig(
  environment: NodeJS.ProcessEnv,
): GatewayConfig {
  const hasVariable = (prefix: string): boolean =>
    Object.entries(environment).some(
      ([name, value]) => name.startsWith(prefix) && value,
    );
  return {
    sms: parseEnvironment(smsSchema, environment),
    apns: hasVariable('APNS_')
      ? parseEnvironment(apnsSchema, environment)
      : undefined,
    fcm: hasVariable('FCM_')
      ? parseEnvironment(fcmSchema, environment)
      : undefined,
  };
}
