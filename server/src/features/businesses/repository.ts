import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { selectChordLength, type Origin } from './location.ts';
import { type BusinessSummaryRow } from './summary.ts';

type BusinessRow = Selectable<Tables['businesses']> &
  BusinessSummaryRow & { isListed: boolean };

export async function getBusinessRow(
  db: Database,
  businessId: string,
  userId: string,
  origin: Origin = {},
): Promise<BusinessRow> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .select([
      sql<boolean>`exists (
        select from favorites where user_id = ${userId} and business_id = businesses.id
      )`.as('isFavorite'),
      selectChordLength(origin).as('chordLength'),
    ])
    .where('id', '=', businessId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('businessId', businessId),
    );
}

export async function countOwnedBusinesses(
  db: Database,
  userId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('businesses')
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .where('ownerId', '=', userId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertBusiness(
  db: Database,
  values: Insertable<Tables['businesses']>,
): Promise<string> {
  const { id } = await db
    .insertInto('businesses')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateBusinessRow(
  db: Database,
  businessId: string,
  values: Updateable<Tables['businesses']>,
): Promise<void> {
  if (Object.keys(values).length === 0) return;
  await db
    .updateTable('businesses')
    .set(values)
    .where('id', '=', businessId)
    .execute();
}

/** Archives the business and ends all that would act on it later. Bookings and customers stay. */
export async function archiveBusiness(
  db: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  await updateBusinessRow(db, businessId, { archivedAt: now });
  await db
    .updateTable('bookingSeries')
    .set({ endedAt: now })
    .where('businessId', '=', businessId)
    .where('endedAt', 'is', null)
    .execute();
  await db
    .updateTable('slotAlerts')
    .set({ status: 'expired' })
    .where('businessId', '=', businessId)
    .where('status', '=', 'active')
    .execute();
}

export async function insertFavorite(
  db: Database,
  userId: string,
  businessId: string,
): Promise<void> {
  await db
    .insertInto('favorites')
    .values({ userId, businessId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFavorite(
  db: Database,
  userId: string,
  businessId: string,
): Promise<void> {
  await db
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .execute();
}

/** A null `image` removes the photo. Returns the new photo's id. */
export async function replacePhoto(
  db: Database,
  businessId: string,
  image: Buffer | null,
): Promise<string | null> {
  await db
    .deleteFrom('businessPhotos')
    .where('businessId', '=', businessId)
    .execute();
  const photo =
    image &&
    (await db
      .insertInto('businessPhotos')
      .values({ businessId, image })
      .returning('id')
      .executeTakeFirstOrThrow());
  const photoId = photo?.id ?? null;
  await updateBusinessRow(db, businessId, { photoId });
  return photoId;
}

export async function getPhotoImage(
  db: Database,
  photoId: string,
): Promise<Buffer> {
  const { image } = await db
    .selectFrom('businessPhotos')
    .select('image')
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(() => createNotFoundError('photoId', photoId));
  return image;
}
