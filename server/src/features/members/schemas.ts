import { z } from 'zod';
import { permissionSchema } from '../../http/access.ts';
import {
  businessParamsSchema,
  createTextSchema,
  idSchema,
  phoneSchema,
} from '../../http/schemas.ts';
import { businessTypeSchema } from '../businesses/business-type.ts';

export const membershipSchema = z
  .object({
    businessId: idSchema,
    businessName: z.string(),
    businessType: businessTypeSchema,
    isOwner: z.boolean(),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: 'Membership' });

export type MembershipResponse = z.infer<typeof membershipSchema>;

export const memberSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    phone: z.string(),
    name: z
      .string()
      .describe(
        "The label that the owner typed, which may be empty. Only the owner's own row shows an account's name.",
      ),
    isOwner: z.boolean(),
    isPending: z.boolean().describe("True until the phone's first sign-in."),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: 'Member' });

export type MemberResponse = z.infer<typeof memberSchema>;

export const memberParamsSchema = businessParamsSchema.extend({
  memberId: idSchema,
});

const grantedPermissionsSchema = z
  .array(permissionSchema)
  .min(1)
  .refine(
    (permissions) => !permissions.includes('members'),
    'must not include members, which belongs to the owner',
  )
  .overwrite((permissions) =>
    permissionSchema.options.filter((option) => permissions.includes(option)),
  );

export const updateMemberSchema = z
  .object({
    name: createTextSchema({ min: 0, max: 60 }),
    permissions: grantedPermissionsSchema,
  })
  .partial();

export const inviteMemberSchema = updateMemberSchema.extend({
  phone: phoneSchema,
  permissions: grantedPermissionsSchema,
});

export type InviteMemberInput = z.infer<typeof inviteMemberSchema>;
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;
