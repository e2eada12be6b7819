import { expect, test } from 'vitest';
import { startProviderStub } from '../../test/provider-stub.ts';
import { readGatewayConfig } from './gateway-config.ts';
import { HttpSmsGateway } from './HttpSmsGateway.ts';

const NETGSM_SUCCESS = {
  body: { code: '00', jobid: '17377215342', description: 'queued' },
};

function sendSms(provider, overrides, text = 'Kod: 123456') {
  const { sms } = readGatewayConfig({
    SMS_URL: provider.url,
    SMS_HEADERS: '{"Authorization":"Basic c2VjcmV0"}',
    SMS_BODY_TEMPLATE:
      '{"messages":[{"msg":"{{text}}","no":"{{phoneNational}}"}]}',
    SMS_SUCCESS_PATTERN: '"code": ?"00"',
    ...overrides,
  });
  return new HttpSmsGateway(sms).send('+905320000000', text);
}

test('the request has the configured headers and an escaped body', async () => {
  const provider = await startProviderStub(NETGSM_SUCCESS);

  await sendSms(provider, {}, 'Say "123456"\n$&');

  expect(provider.requests).toMatchObject([
    {
      headers: {
        authorization: 'Basic c2VjcmV0',
        'content-type': 'application/json',
      },
      body: { messages: [{ msg: 'Say "123456"\n$&', no: '5320000000' }] },
    },
  ]);
});

test.each([
  ['phone', '+905320000000'],
  ['phoneDigits', '905320000000'],
  ['phoneNational', '5320000000'],
])('{{%s}} becomes %s', async (placeholder, expectedPhone) => {
  const provider = await startProviderStub(NETGSM_SUCCESS);

  await sendSms(provider, {
    SMS_BODY_TEMPLATE: `{"to":"{{${placeholder}}}","text":"{{text}}"}`,
  });

  expect(provider.requests[0].body.to).toBe(expectedPhone);
});

test('without a success pattern, a plain-text 200 is accepted', async () => {
  const provider = await startProviderStub({ body: 'OK 20212' });

  await expect(
    sendSms(provider, { SMS_SUCCESS_PATTERN: '' }),
  ).resolves.toBeUndefined();
});

test.each([
  [
    'a failure inside a 200',
    { body: { code: '30' } },
    'does not match SMS_SUCCESS_PATTERN',
  ],
  ['an HTML error page', { status: 502, body: '<html>' }, 'answered HTTP 502'],
  [
    'a redirect',
    { status: 307, headers: { Location: '/other' } },
    'fetch failed',
  ],
])(
  '%s is an error and is not retried',
  async (_title, reply, expectedMessage) => {
    const provider = await startProviderStub(reply);

    await expect(sendSms(provider)).rejects.toThrow(expectedMessage);
    expect(provider.requests).toHaveLength(1);
  },
);

test('a provider that never answers times out', async () => {
  const provider = await startProviderStub(null);

  await expect(sendSms(provider, { SMS_TIMEOUT_MS: '50' })).rejects.toThrow(
    'timeout',
  );
});
