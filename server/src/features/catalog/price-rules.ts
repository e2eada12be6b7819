import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { hasPriceRuleOverlap } from '../availability/pricing.ts';
import type { PriceRule, Schedule } from '../availability/schedule.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import {
  changeSchedule,
  type ChangeRequest,
} from '../hours/schedule-change.ts';
import { getItemById, getService, toServiceResponse } from './catalog.ts';
import {
  deletePriceRuleRow,
  insertPriceRule,
  updatePriceRuleRow,
} from './repository.ts';
import {
  MAX_PRICE_RULES_PER_SERVICE,
  type CreatePriceRuleInput,
  type PriceRuleResponse,
  type UpdatePriceRuleInput,
} from './schemas.ts';

type PriceRuleRequest = ChangeRequest & { priceRuleId: string };

export function createPriceRule(
  context: AppContext,
  request: ChangeRequest,
  input: CreatePriceRuleInput,
): Promise<PriceRuleResponse> {
  return changeSchedule(context, request, async ({ transaction, schedule }) => {
    const { priceRules } = getService(schedule, input.serviceId);
    assertBelowLimit(
      'Price rules of a service',
      priceRules.length,
      MAX_PRICE_RULES_PER_SERVICE,
    );
    assertNoOverlap(input, priceRules);
    const id = await insertPriceRule(transaction, {
      ...input,
      businessId: schedule.businessId,
    });
    return { ...input, id };
  });
}

export function updatePriceRule(
  context: AppContext,
  request: PriceRuleRequest,
  input: UpdatePriceRuleInput,
): Promise<PriceRuleResponse> {
  return changeSchedule(context, request, async ({ transaction, schedule }) => {
    const rule = getPriceRule(schedule, request.priceRuleId);
    const { priceRules } = getService(schedule, rule.serviceId);
    const otherRules = priceRules.filter(({ id }) => id !== rule.id);
    assertNoOverlap(input, otherRules);
    await updatePriceRuleRow(transaction, rule.id, input);
    return { ...rule, ...input };
  });
}

export function deletePriceRule(
  context: AppContext,
  request: PriceRuleRequest,
): Promise<void> {
  return changeSchedule(context, request, ({ transaction, schedule }) => {
    const rule = getPriceRule(schedule, request.priceRuleId);
    return deletePriceRuleRow(transaction, rule.id);
  });
}

function getPriceRule(schedule: Schedule, id: string): PriceRuleResponse {
  const rules = schedule.services.flatMap(
    (service) => toServiceResponse(schedule, service).priceRules,
  );
  return getItemById(rules, 'priceRuleId', id);
}

function assertNoOverlap(
  rule: UpdatePriceRuleInput,
  otherRules: PriceRule[],
): void {
  const overlap = otherRules.find((other) => hasPriceRuleOverlap(rule, other));
  if (!overlap) return;
  throw new ApiError(
    'price_rule_overlap',
    `The period overlaps price rule ${overlap.id} (${overlap.startTime} to ${overlap.endTime})`,
  );
}
