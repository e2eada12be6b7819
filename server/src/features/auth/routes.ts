import { defineRoute, type Route } from '../../http/define-route.ts';
import { requestCode } from './request-code.ts';
import {
  codeRequestSchema,
  sentCodeSchema,
  sessionSchema,
  verificationSchema,
} from './schemas.ts';
import { deleteSession } from './sessions.ts';
import { verifyCode } from './verify-code.ts';

export const authRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'requestCode',
      method: 'post',
      path: '/auth/code',
      summary: 'Send a sign-in code by SMS',
      access: 'public',
      body: codeRequestSchema,
      response: sentCodeSchema,
      errorCodes: [
        'country_not_supported',
        'phone_locked',
        'resend_too_soon',
        'rate_limited',
        'sms_failed',
      ],
    },
    ({ context, body, request }) => requestCode(context, body, request.ip),
  ),
  defineRoute(
    {
      operationId: 'verifyCode',
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a sign-in code for a bearer token',
      access: 'public',
      body: verificationSchema,
      response: sessionSchema,
      errorCodes: [
        'invalid_code',
        'code_expired',
        'phone_locked',
        'rate_limited',
      ],
    },
    ({ context, body, request }) => verifyCode(context, body, request.ip),
  ),
  defineRoute(
    {
      operationId: 'signOut',
      method: 'delete',
      path: '/auth/session',
      summary: "Revoke the bearer token and its device's push token",
      access: 'user',
    },
    ({ context, user }) => deleteSession(context.db, user.tokenHash),
  ),
];
