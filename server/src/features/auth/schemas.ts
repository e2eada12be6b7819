import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { phoneSchema } from '../../http/schemas.ts';
import { localeSchema, userSchema } from '../account/schemas.ts';

function canReceiveSms(phone: string): boolean {
  const type = parsePhoneNumberFromString(phone)?.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}

export const codeRequestSchema = z.object({
  phone: phoneSchema.refine(canReceiveSms, 'must be a mobile number'),
  locale: localeSchema.optional(),
});

export const sentCodeSchema = z
  .object({
    phone: z.string().describe('The number in E.164.'),
    resendAfterSec: z.int(),
  })
  .meta({ id: 'SentCode' });

export const verificationSchema = z.object({
  phone: phoneSchema,
  code: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
  locale: localeSchema.optional(),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema, isNew: z.boolean() })
  .meta({ id: 'Session' });

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SentCodeResponse = z.input<typeof sentCodeSchema>;
export type Verification = z.output<typeof verificationSchema>;
export type SessionResponse = z.input<typeof sessionSchema>;
