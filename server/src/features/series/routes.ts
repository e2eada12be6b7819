import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { createSeries, previewSeries } from './create-series.ts';
import {
  createSeriesSchema,
  seriesDetailSchema,
  seriesParamsSchema,
  seriesPatternSchema,
  seriesPreviewSchema,
  seriesSchema,
} from './schemas.ts';
import { endSeries, getSeries, listSeries } from './service.ts';

export const seriesRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'previewSeries',
      method: 'post',
      path: '/panel/businesses/:businessId/series/preview',
      summary: 'List the weeks and conflicts of a series without saving it',
      access: ['bookings'],
      params: businessParamsSchema,
      body: seriesPatternSchema,
      response: seriesPreviewSchema,
      errorCodes: ['booking_too_far_ahead'],
    },
    ({ context, params, body }) =>
      previewSeries(context, params.businessId, body),
  ),
  defineRoute(
    {
      operationId: 'createSeries',
      method: 'post',
      path: '/panel/businesses/:businessId/series',
      summary: 'Create a weekly series and its occurrences',
      access: ['bookings'],
      params: businessParamsSchema,
      body: createSeriesSchema,
      response: seriesDetailSchema,
      status: 201,
      errorCodes: [
        'series_conflict',
        'booking_too_far_ahead',
        'item_limit_reached',
      ],
    },
    async ({ context, user, params, body }) => {
      const origin = { ...params, createdBy: user.id };
      const seriesId = await createSeries(context, origin, body);
      return getSeries(context, { ...params, seriesId });
    },
  ),
  defineRoute(
    {
      operationId: 'listSeries',
      method: 'get',
      path: '/panel/businesses/:businessId/series',
      summary: 'List the active series',
      access: ['bookings'],
      params: businessParamsSchema,
      response: createPageSchema(seriesSchema),
    },
    ({ context, params }) => listSeries(context, params.businessId),
  ),
  defineRoute(
    {
      operationId: 'getSeries',
      method: 'get',
      path: '/panel/businesses/:businessId/series/:seriesId',
      summary: 'Get a series with its future occurrences',
      access: ['bookings'],
      params: seriesParamsSchema,
      response: seriesDetailSchema,
    },
    ({ context, params }) => getSeries(context, params),
  ),
  defineRoute(
    {
      operationId: 'endSeries',
      method: 'delete',
      path: '/panel/businesses/:businessId/series/:seriesId',
      summary: 'End a series and cancel its future occurrences',
      access: ['bookings'],
      params: seriesParamsSchema,
    },
    ({ context, user, params }) => endSeries(context, params, user.id),
  ),
];
