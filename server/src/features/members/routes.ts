import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { listMembers } from './repository.ts';
import {
  inviteMemberSchema,
  memberParamsSchema,
  memberSchema,
  updateMemberSchema,
} from './schemas.ts';
import {
  inviteMember,
  leaveBusiness,
  removeMember,
  transferOwnership,
  updateMember,
} from './service.ts';

export const memberRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listMembers',
      method: 'get',
      path: '/panel/businesses/:businessId/members',
      summary: 'List the members and pending invitations',
      access: 'owner',
      params: businessParamsSchema,
      response: createPageSchema(memberSchema),
    },
    async ({ context, params }) => ({
      items: await listMembers(context.db, params.businessId),
      nextCursor: null,
    }),
  ),
  defineRoute(
    {
      operationId: 'inviteMember',
      method: 'post',
      path: '/panel/businesses/:businessId/members',
      summary: 'Invite a phone number',
      access: 'owner',
      params: businessParamsSchema,
      body: inviteMemberSchema,
      response: memberSchema,
      status: 201,
      errorCodes: ['member_exists', 'item_limit_reached'],
    },
    ({ context, user, params, body }) =>
      inviteMember(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'updateMember',
      method: 'patch',
      path: '/panel/businesses/:businessId/members/:memberId',
      summary: "Change a member's label or permissions",
      access: 'owner',
      params: memberParamsSchema,
      body: updateMemberSchema,
      response: memberSchema,
      errorCodes: ['owner_required'],
    },
    ({ context, user, params, body }) =>
      updateMember(context.db, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'removeMember',
      method: 'delete',
      path: '/panel/businesses/:businessId/members/:memberId',
      summary: 'Remove a member or withdraw an invitation',
      access: 'owner',
      params: memberParamsSchema,
      errorCodes: ['owner_required'],
    },
    ({ context, user, params }) =>
      removeMember(context.db, { ...params, userId: user.id }),
  ),
  defineRoute(
    {
      operationId: 'transferOwnership',
      method: 'put',
      path: '/panel/businesses/:businessId/owner',
      summary: 'Make another member the owner',
      access: 'owner',
      params: businessParamsSchema,
      body: memberParamsSchema.pick({ memberId: true }),
      errorCodes: [
        'member_not_signed_up',
        'item_limit_reached',
        'owner_required',
      ],
    },
    ({ context, user, params, body }) =>
      transferOwnership(context.db, { ...params, ...body, userId: user.id }),
  ),
  defineRoute(
    {
      operationId: 'leaveBusiness',
      method: 'delete',
      path: '/panel/businesses/:businessId/membership',
      summary: "End the caller's own membership",
      access: 'member',
      params: businessParamsSchema,
      errorCodes: ['owner_required'],
    },
    ({ context, user, params }) =>
      leaveBusiness(context.db, { ...params, userId: user.id }),
  ),
];
