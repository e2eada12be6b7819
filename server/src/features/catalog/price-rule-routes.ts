import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import {
  createPriceRule,
  deletePriceRule,
  updatePriceRule,
} from './price-rules.ts';
import {
  createPriceRuleSchema,
  priceRuleParamsSchema,
  priceRuleSchema,
  updatePriceRuleSchema,
} from './schemas.ts';

export const priceRuleRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createPriceRule',
      method: 'post',
      path: '/panel/businesses/:businessId/price-rules',
      summary: 'Add a price for a weekly period of a service',
      access: ['catalog'],
      params: businessParamsSchema,
      body: createPriceRuleSchema,
      response: priceRuleSchema,
      status: 201,
      errorCodes: ['price_rule_overlap', 'item_limit_reached'],
    },
    ({ context, user, params, body }) =>
      createPriceRule(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'updatePriceRule',
      method: 'put',
      path: '/panel/businesses/:businessId/price-rules/:priceRuleId',
      summary: 'Replace the period and price of a price rule',
      access: ['catalog'],
      params: priceRuleParamsSchema,
      body: updatePriceRuleSchema,
      response: priceRuleSchema,
      errorCodes: ['price_rule_overlap'],
    },
    ({ context, user, params, body }) =>
      updatePriceRule(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deletePriceRule',
      method: 'delete',
      path: '/panel/businesses/:businessId/price-rules/:priceRuleId',
      summary: 'Delete a price rule',
      access: ['catalog'],
      params: priceRuleParamsSchema,
    },
    ({ context, user, params }) =>
      deletePriceRule(context, { ...params, userId: user.id }),
  ),
];
