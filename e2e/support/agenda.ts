import { expect } from '@playwright/test';
import { createTestManualBooking } from '../../server/test/booking-factories.ts';
import { createTestBusiness } from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';

export function getBlock(page, customerName) {
  return page.getByRole('button', { name: new RegExp(`^${customerName}, `) });
}

/**
 * In a browser, Gesture Handler applies a new gesture's relations in the next
 * animation frame. Before that, the grid's scroll gesture cancels a swipe.
 */
function waitForGestureSetup(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Lifts a block with a long press and moves it by `x` and `y` points, without releasing it. */
export async function dragBlock(page, block, { x, y }) {
  const box = await block.boundingBox();
  await waitForGestureSetup(page);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await expect(page.getByTestId('dragged-block')).toBeVisible();
  await page.mouse.move(start.x + x, start.y + y, { steps: 8 });
}

/** Swipes across the screen at height `y`; `left` leads to the next period. */
export async function swipe(page, direction, y = 560) {
  const [startX, endX] = direction === 'left' ? [300, 100] : [100, 300];
  await waitForGestureSetup(page);
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await page.mouse.up();
}

/** A barbershop with 12 barbers and 200 bookings of 15 or 30 minutes on Monday. */
export async function createBusyBusiness(server) {
  const business = await createTestBusiness(server, {
    slotStepMin: 15,
    resourceNames:
      'Emre Hakan Yusuf Cem Onur Barış Tolga Uğur Eren Sinan Berk Oğuz'.split(
        ' ',
      ),
    services: [
      { name: 'Saç kesimi', durationMin: 30, priceKurus: 25000 },
      { name: 'Ense tıraşı', durationMin: 15, priceKurus: 10000 },
    ],
  });
  const openingMs = Date.parse(toInstant(MONDAY, '09:00'));
  for (let index = 0; index < 200; index += 1) {
    const startMs = openingMs + Math.floor(index / 12) * 30 * 60_000;
    await createTestManualBooking(business, new Date(startMs).toISOString(), {
      customerName: `Müşteri ${index + 1}`,
      resourceId: business.resources[index % 12].id,
      serviceIds: [business.services[index % 5 === 0 ? 1 : 0].id],
    });
  }
  return business;
}
