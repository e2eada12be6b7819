import { createHash } from 'node:crypto';
import type { Database } from '../../src/db/database.ts';
import { getSchedule } from '../../src/features/availability/schedule-cache.ts';
import type { Schedule } from '../../src/features/availability/schedule.ts';
import { insertBusiness } from '../../src/features/businesses/repository.ts';
import { setUpBusiness } from '../../src/features/businesses/setup.ts';
import { insertPriceRule } from '../../src/features/catalog/repository.ts';
import {
  FIRST_EFFECTIVE_DATE,
  saveResourceVersion,
} from '../../src/features/hours/versions.ts';
import { DAY_MS } from '../../src/utils/local-time.ts';
import type { DemoBusiness } from './businesses.ts';
import { DemoAgenda } from './DemoAgenda.ts';
import type { Person } from './people.ts';

const BUSINESS_AGE_DAYS = 120;

export interface SeedContext {
  db: Database;
  now: Date;
  today: string;
  userIdByPhone: Map<string, string>;
}

interface BusinessPeople {
  owner: Person;
  customers: Person[];
}

/** Inserts the business with its catalog and customers, and returns its empty agenda. */
export async function seedBusiness(
  { db, now, userIdByPhone }: SeedContext,
  business: DemoBusiness,
  { owner, customers }: BusinessPeople,
): Promise<DemoAgenda> {
  const { weeklyHours, resources, services, ...details } = business;
  const { surcharges, hoursByResourceName, ...settings } = details;
  const createdAt = new Date(now.getTime() - BUSINESS_AGE_DAYS * DAY_MS);
  const ownerId = userIdByPhone.get(owner.phone) as string;
  const businessId = await insertBusiness(db, {
    ...settings,
    id: createStableId(business.name),
    phone: `+90216${owner.phone.slice(-7)}`,
    ownerId,
    createdAt,
  });
  await setUpBusiness(
    db,
    { businessId, type: business.type, ownerPhone: owner.phone, createdAt },
    { weeklyHours, resources, services },
  );
  const firstSchedule = await getSchedule(db, businessId);
  await seedPriceRules(db, firstSchedule, surcharges);
  await seedResourceHours(db, firstSchedule, hoursByResourceName);

  const customerRows = await db
    .insertInto('customers')
    .values(
      customers.map(({ name, phone }) => ({
        businessId,
        name,
        phone,
        userId: userIdByPhone.get(phone) ?? null,
        createdAt,
      })),
    )
    .returning(['id', 'name', 'phone', 'userId'])
    .execute();
  const schedule = await getSchedule(db, businessId);
  const occupancy = { closures: [], bookings: [] };
  return new DemoAgenda(schedule, ownerId, customerRows, occupancy, now);
}

/** The app derives a cover from the id, so each business looks the same on every run. */
function createStableId(name: string): string {
  return createHash('sha256')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

async function seedPriceRules(
  db: Database,
  { businessId, services }: Schedule,
  surcharges: DemoBusiness['surcharges'] = [],
): Promise<void> {
  for (const { percent, ...period } of surcharges) {
    for (const service of services) {
      await insertPriceRule(db, {
        ...period,
        businessId,
        serviceId: service.id,
        priceKurus: (service.priceKurus * (100 + percent)) / 100,
      });
    }
  }
}

async function seedResourceHours(
  db: Database,
  { resources }: Schedule,
  hoursByResourceName: DemoBusiness['hoursByResourceName'] = {},
): Promise<void> {
  for (const { id, name } of resources) {
    const hours = hoursByResourceName[name];
    if (!hours) continue;
    await saveResourceVersion(db, id, {
      ...hours,
      active: true,
      effectiveDate: FIRST_EFFECTIVE_DATE,
    });
  }
}
