import {
  DAY_MIN,
  getMinuteOfWeek,
  getSpanMin,
  parseTimeOfDay,
} from '../../utils/local-time.ts';
import type { PriceRule, ScheduleService } from './schedule.ts';
import type { Selection } from './selection.ts';

const WEEK_MIN = 7 * DAY_MIN;

type RulePeriod = Pick<PriceRule, 'weekdays' | 'startTime' | 'endTime'>;

export interface PricedService {
  id: string;
  name: string;
  durationMin: number;
  priceKurus: number;
}

export interface SelectionPrice {
  services: PricedService[];
  totalKurus: number;
}

/**
 * The price of a selection at `startMs`. In a booking that is being changed, a
 * service keeps its booked price unless the catalog prices the old and the new
 * start differently, and the total stays while every service does.
 */
export function priceSelection(
  selection: Selection,
  startMs: number,
): SelectionPrice {
  const { booking } = selection;
  const current = priceServices(selection.services, startMs);
  if (!booking)
    return { services: current, totalKurus: sumPriceKurus(current) };

  const previous = priceServices(selection.services, booking.startAt.getTime());
  const services = current.map((service, index) => {
    const booked = booking.services.find(({ id }) => id === service.id);
    const hasSamePrice = service.priceKurus === previous[index]?.priceKurus;
    return booked && hasSamePrice ? booked : service;
  });
  const isUnchanged =
    services.length === booking.services.length &&
    services.every((service) => booking.services.includes(service));
  return {
    services,
    totalKurus: isUnchanged ? booking.totalKurus : sumPriceKurus(services),
  };
}

/** Prices each service by the rule in force at the booking's start, or by its base price. */
export function priceServices(
  services: ScheduleService[],
  startMs: number,
): PricedService[] {
  return services.map(({ id, name, durationMin, priceKurus, priceRules }) => {
    const rule = priceRules.find((period) =>
      coversMinute(period, getMinuteOfWeek(startMs)),
    );
    return {
      id,
      name,
      durationMin,
      priceKurus: rule?.priceKurus ?? priceKurus,
    };
  });
}

function sumPriceKurus(services: PricedService[]): number {
  return services.reduce((total, { priceKurus }) => total + priceKurus, 0);
}

export function sumDurationMin(services: { durationMin: number }[]): number {
  return services.reduce((total, { durationMin }) => total + durationMin, 0);
}

export function hasPriceRuleOverlap(
  left: RulePeriod,
  right: RulePeriod,
): boolean {
  return (
    listStartMinutes(left).some((minute) => coversMinute(right, minute)) ||
    listStartMinutes(right).some((minute) => coversMinute(left, minute))
  );
}

function listStartMinutes({ weekdays, startTime }: RulePeriod): number[] {
  return weekdays.map((day) => day * DAY_MIN + parseTimeOfDay(startTime));
}

function coversMinute(period: RulePeriod, minuteOfWeek: number): boolean {
  const spanMin = getSpanMin(period.startTime, period.endTime);
  return listStartMinutes(period).some(
    (startMin) => (minuteOfWeek - startMin + WEEK_MIN) % WEEK_MIN < spanMin,
  );
}
