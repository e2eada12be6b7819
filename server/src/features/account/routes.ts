import { defineRoute, type Route } from '../../http/define-route.ts';
import { deleteAccount } from './deletion.ts';
import { pushTokenSchema, userChangesSchema, userSchema } from './schemas.ts';
import { getProfile, updateProfile } from './service.ts';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getMe',
      method: 'get',
      path: '/me',
      summary: "Get the caller's profile and memberships",
      access: 'user',
      response: userSchema,
    },
    ({ context, user }) => getProfile(context, user.id),
  ),
  defineRoute(
    {
      operationId: 'updateMe',
      method: 'patch',
      path: '/me',
      summary: "Change the caller's profile",
      access: 'user',
      body: userChangesSchema,
      response: userSchema,
    },
    ({ context, user, body }) => updateProfile(context, user.id, body),
  ),
  defineRoute(
    {
      operationId: 'registerPushToken',
      method: 'put',
      path: '/me/push-token',
      summary: "Register this device's push token",
      access: 'user',
      body: pushTokenSchema,
    },
    ({ context, user, body }) =>
      context.pushGateway.registerToken(user.id, {
        ...body,
        sessionTokenHash: user.tokenHash,
      }),
  ),
  defineRoute(
    {
      operationId: 'deleteMe',
      method: 'delete',
      path: '/me',
      summary: "Delete the caller's account and personal data",
      access: 'user',
      errorCodes: ['business_owned'],
    },
    ({ context, user }) => deleteAccount(context, user),
  ),
];
