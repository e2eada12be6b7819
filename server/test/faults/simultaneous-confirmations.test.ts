import { expect } from 'vitest';
import { addDays } from '../../src/utils/local-time.ts';
import { countOutcomes, createTestUsers } from '../booking-factories.ts';
import {
  createTestBusiness,
  createTestUser,
  createWeeklyHours,
} from '../factories.ts';
import { test } from '../fixtures.ts';
import { toInstant, TUESDAY } from '../time.ts';
import { sendRequest, startServerProcesses } from './server-processes.ts';

const ROUND_COUNT = 200;
const USER_COUNT = 50;
const SLOTS_PER_DAY = 20;
const SLOT_MS = 30 * 60_000;

function getRoundStart(round) {
  const date = addDays(TUESDAY, Math.floor(round / SLOTS_PER_DAY));
  return new Date(
    Date.parse(toInstant(date, '09:00')) + (round % SLOTS_PER_DAY) * SLOT_MS,
  );
}

test(
  'each of 200 rounds of 50 simultaneous confirmations has one winner',
  { timeout: 900_000 },
  async ({ server }) => {
    const business = await createTestBusiness(server, {
      weeklyHours: createWeeklyHours('09:00', '19:00'),
    });
    const users = await createTestUsers(server, USER_COUNT);
    const { instances } = await startServerProcesses(server);

    for (let round = 0; round < ROUND_COUNT; round += 1) {
      const body = {
        businessId: business.id,
        serviceIds: [business.services[0].id],
        start: getRoundStart(round),
      };
      const responses = await Promise.all(
        users.map((user, index) =>
          sendRequest(instances[index % 2], user, 'POST', '/bookings', body),
        ),
      );

      expect(countOutcomes(responses), `round ${round}`).toEqual({
        201: 1,
        slot_taken: 49,
      });
      // A new user replaces the winner, so that nobody reaches the booking limit.
      users[responses.findIndex(({ status }) => status === 201)] =
        await createTestUser(server);
    }
  },
);
