import type { Database } from '../../db/database.ts';
import type { BusinessType } from '../../db/tables/businesses.ts';
import { permissionSchema } from '../../http/access.ts';
import { insertResource, insertService } from '../catalog/repository.ts';
import { FIRST_EFFECTIVE_DATE, saveHoursVersion } from '../hours/versions.ts';
import { insertMember } from '../members/repository.ts';
import { RESOURCE_KIND_BY_BUSINESS_TYPE } from './business-type.ts';
import type { CreateBusinessInput } from './schemas.ts';

interface NewBusiness {
  businessId: string;
  type: BusinessType;
  ownerPhone: string;
  createdAt: Date;
}

type Setup = Pick<
  CreateBusinessInput,
  'weeklyHours' | 'resources' | 'services'
>;

/** Gives a new business its owner's membership, its first hours and its first catalog. */
export async function setUpBusiness(
  transaction: Database,
  { businessId, type, ownerPhone, createdAt }: NewBusiness,
  { weeklyHours, resources = [], services = [] }: Setup,
): Promise<void> {
  const effectiveDate = FIRST_EFFECTIVE_DATE;
  await insertMember(transaction, {
    businessId,
    phone: ownerPhone,
    permissions: permissionSchema.options,
    createdAt,
  });
  if (weeklyHours) {
    await saveHoursVersion(transaction, businessId, effectiveDate, weeklyHours);
  }

  const kind = RESOURCE_KIND_BY_BUSINESS_TYPE[type];
  const resourceIds: string[] = [];
  for (const { name } of resources) {
    resourceIds.push(
      await insertResource(
        transaction,
        { businessId, name, kind },
        { effectiveDate, active: true },
      ),
    );
  }
  for (const service of services) {
    await insertService(transaction, { ...service, businessId, resourceIds });
  }
}
