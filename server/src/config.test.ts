import { expect, test } from 'vitest';
import { readConfig } from './config.ts';
import { readGatewayConfig } from './gateways/gateway-config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/sirasende',
  SIGN_IN_SECRET: 's'.repeat(32),
  SMS_URL: 'https://sms.example/send',
  SMS_BODY_TEMPLATE: '{"to":"{{phone}}","text":"{{text}}"}',
};

function readAllConfig(overrides) {
  const environment = { ...ENVIRONMENT, ...overrides };
  return { ...readConfig(environment), ...readGatewayConfig(environment) };
}

test('by default no proxy is trusted, SMS goes only to Turkey and push is off', () => {
  expect(readAllConfig()).toMatchObject({
    trustedProxies: [],
    smsCountries: ['TR'],
    apns: undefined,
    fcm: undefined,
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/sirasende'],
  ['SIGN_IN_SECRET', 'short'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['SMS_COUNTRIES', 'TR,Germany'],
  ['SMS_URL', ''],
  ['SMS_URL', 'sms.example'],
  ['SMS_URL', 'http://sms.example/send'],
  ['SMS_HEADERS', '{"Authorization":'],
  ['SMS_BODY_TEMPLATE', '{"to":"{{phone}}"}'],
  ['SMS_SUCCESS_PATTERN', '('],
  ['FCM_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('the error for %s=%s names the variable', (name, value) => {
  expect(() => readAllConfig({ [name]: value })).toThrow(`${name}: `);
});

test('one APNs variable requires the others', () => {
  expect(() => readAllConfig({ APNS_KEY_ID: 'ABC123' })).toThrow(
    'APNS_TEAM_ID: must be set',
  );
});
