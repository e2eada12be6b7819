import { z } from 'zod';
import {
  idSchema,
  instantOutputSchema,
  nameSchema,
} from '../../http/schemas.ts';
import { membershipSchema } from '../members/schemas.ts';

export const localeSchema = z.enum(['tr', 'en']).meta({ id: 'Locale' });

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    name: z.string().describe('Empty until the user sets it.'),
    locale: localeSchema,
    notificationsEnabled: z.boolean(),
    broadcastsEnabled: z.boolean(),
    createdAt: instantOutputSchema,
    utcOffsetMin: z.int().describe('The offset of the business time zone.'),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({
    name: nameSchema,
    locale: localeSchema,
    notificationsEnabled: z.boolean(),
    broadcastsEnabled: z.boolean(),
  })
  .partial();

export const pushTokenSchema = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[\w:-]+$/, 'must be an APNs or FCM device token'),
  platform: z.enum(['ios', 'android']).meta({ id: 'PushPlatform' }),
});

export type UserResponse = z.input<typeof userSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
