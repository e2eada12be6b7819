export const PHONE = '+905320000000';

export function requestCode(server, phone = PHONE) {
  return server.api.post('/auth/code').send({ phone });
}

export function verifyCode(server, code, phone = PHONE) {
  return server.api.post('/auth/verify').send({ phone, code });
}

/** Requests a code and returns it as the SMS shows it. */
export async function receiveCode(server, phone = PHONE) {
  await requestCode(server, phone).expect(200);
  return server.smsGateway.findLatestCode(phone);
}

/** Signs in through the API and returns `{ token, user, isNew }`. */
export async function signIn(server, phone = PHONE) {
  const code = await receiveCode(server, phone);
  return (await verifyCode(server, code, phone).expect(200)).body;
}
