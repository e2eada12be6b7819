import { readFile } from 'node:fs/promises';
import {
  createTestBusiness,
  createTestMember,
  postManualBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant } from '../../server/test/time.ts';
import { expect } from '../support/fixtures.ts';

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function confirmDialog(page, name) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Records a manual booking on Monday, already marked with `status`. The clock must be past `time`. */
export async function createMarkedBooking(business, time, status, overrides) {
  const { body } = await postManualBooking(
    business,
    toInstant(MONDAY, time),
    overrides,
  ).expect(201);
  await business.owner.api
    .patch(`${business.panelPath}/bookings/${body.id}`)
    .send({ status })
    .expect(200);
}

/** Presses an export button and returns the shared file. */
export async function exportFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Writes to the database directly, so that the app learns of the change only from a 403. */
export function setPermissionsWithoutEvent(server, member, permissions) {
  return server.db
    .updateTable('members')
    .set({ permissions })
    .where('id', '=', member.memberId)
    .execute();
}

/** Opens Reports as a member of a new business, and waits for the figures. */
export async function openReportsAsMember(server, openApp, permissions) {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, permissions);
  const page = await openApp({ user: member, business, path: '/reports' });
  await expect(page.getByText('Doluluk')).toBeVisible();
  return { business, member, page };
}
