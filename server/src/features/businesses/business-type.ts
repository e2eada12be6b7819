import { z } from 'zod';

export const businessTypeSchema = z
  .enum(['barber', 'pitch'])
  .meta({ id: 'BusinessType' });

export const resourceKindSchema = z
  .enum(['staff', 'pitch'])
  .meta({ id: 'ResourceKind' });

export const RESOURCE_KIND_BY_BUSINESS_TYPE = {
  barber: 'staff',
  pitch: 'pitch',
} as const;
