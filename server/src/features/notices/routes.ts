import { z } from 'zod';
import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { countUnreadNotices } from './repository.ts';
import {
  noticeQuerySchema,
  noticeSchema,
  unreadCountSchema,
} from './schemas.ts';
import { listNotices, markAllNoticesRead, markNoticeRead } from './service.ts';

export const noticeRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listNotices',
      method: 'get',
      path: '/notices',
      summary: "List the caller's notices, newest first",
      access: 'user',
      query: noticeQuerySchema,
      response: createPageSchema(noticeSchema),
    },
    ({ context, user, query }) => listNotices(context.db, user, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'getUnreadNoticeCount',
      method: 'get',
      path: '/notices/unread-count',
      summary: "Count the caller's unread notices",
      access: 'user',
      response: unreadCountSchema,
    },
    ({ context, user }) => countUnreadNotices(context.db, user.id),
  ),
  defineRoute(
    {
      operationId: 'markNoticeRead',
      method: 'post',
      path: '/notices/:noticeId/read',
      summary: 'Mark one notice as read',
      access: 'user',
      params: z.object({ noticeId: idSchema }),
    },
    ({ context, user, params }) =>
      markNoticeRead(context.db, user.id, params.noticeId),
  ),
  defineRoute(
    {
      operationId: 'markAllNoticesRead',
      method: 'post',
      path: '/notices/read',
      summary: "Mark all of the caller's notices as read",
      access: 'user',
    },
    ({ context, user }) => markAllNoticesRead(context.db, user.id),
  ),
];
