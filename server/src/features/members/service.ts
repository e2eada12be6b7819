import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { lockPhone } from '../../db/phone-lock.ts';
import { permissionSchema } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import { updateBusinessRow } from '../businesses/repository.ts';
import { getItemById } from '../catalog/catalog.ts';
import { assertCanOwnBusiness } from './ownership-limit.ts';
import {
  assertOwner,
  deleteMemberRow,
  getMemberRow,
  getOwnerId,
  insertMember,
  listMembers,
  publishToMembers,
  updateMemberRow,
  type MemberRow,
} from './repository.ts';
import type {
  InviteMemberInput,
  MemberResponse,
  UpdateMemberInput,
} from './schemas.ts';

const MAX_MEMBER_COUNT = 50;

interface BusinessRequest {
  businessId: string;
  userId: string;
}

type MemberRequest = BusinessRequest & { memberId: string };

export function inviteMember(
  { db, clock }: AppContext,
  request: BusinessRequest,
  input: InviteMemberInput,
): Promise<MemberResponse> {
  const { businessId } = request;
  return changeAsOwner(db, request, async (transaction) => {
    const members = await listMembers(transaction, businessId);
    if (members.some(({ phone }) => phone === input.phone)) {
      throw new ApiError('member_exists', 'phone already belongs to a member');
    }
    assertBelowLimit('Members', members.length, MAX_MEMBER_COUNT);
    await lockPhone(transaction, input.phone);
    const memberId = await insertMember(transaction, {
      ...input,
      businessId,
      createdAt: clock.now(),
    });
    await publishToMembers(transaction, businessId);
    return getMember(transaction, businessId, memberId);
  });
}

export function updateMember(
  db: Database,
  request: MemberRequest,
  changes: UpdateMemberInput,
): Promise<MemberResponse> {
  return changeOtherMember(db, request, async (transaction, member) => {
    await updateMemberRow(transaction, member.id, changes);
    return getMember(transaction, member.businessId, member.id);
  });
}

export function removeMember(
  db: Database,
  request: MemberRequest,
): Promise<void> {
  return changeOtherMember(db, request, (transaction, member) =>
    deleteMemberRow(transaction, member.id),
  );
}

/** The previous owner stays a member, with every permission but `members`. */
export function transferOwnership(
  db: Database,
  request: MemberRequest,
): Promise<void> {
  const { businessId, userId } = request;
  return changeOtherMember(db, request, async (transaction, member) => {
    if (!member.userId) {
      throw new ApiError(
        'member_not_signed_up',
        `memberId ${member.id} has not signed in yet`,
      );
    }
    await assertCanOwnBusiness(transaction, member.userId);
    const owner = await getMemberRow(transaction, businessId, 'userId', userId);
    await updateMemberRow(transaction, owner.id, {
      permissions: permissionSchema.exclude(['members']).options,
    });
    await updateBusinessRow(transaction, businessId, {
      ownerId: member.userId,
    });
  });
}

export function leaveBusiness(
  db: Database,
  { businessId, userId }: BusinessRequest,
): Promise<void> {
  return withBusinessLock(db, businessId, async (transaction) => {
    if ((await getOwnerId(transaction, businessId)) === userId) {
      throw createOwnerRequiredError();
    }
    const { id } = await getMemberRow(
      transaction,
      businessId,
      'userId',
      userId,
    );
    await publishToMembers(transaction, businessId);
    await deleteMemberRow(transaction, id);
  });
}

function changeAsOwner<Result>(
  db: Database,
  { businessId, userId }: BusinessRequest,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(db, businessId, async (transaction) => {
    await assertOwner(transaction, businessId, userId);
    return write(transaction);
  });
}

function changeOtherMember<Result>(
  db: Database,
  request: MemberRequest,
  write: (transaction: Database, member: MemberRow) => Promise<Result>,
): Promise<Result> {
  const { businessId, memberId, userId } = request;
  return changeAsOwner(db, request, async (transaction) => {
    const member = await getMemberRow(transaction, businessId, 'id', memberId);
    if (member.userId === userId) throw createOwnerRequiredError();
    await publishToMembers(transaction, businessId);
    return write(transaction, member);
  });
}

async function getMember(
  db: Database,
  businessId: string,
  memberId: string,
): Promise<MemberResponse> {
  return getItemById(await listMembers(db, businessId), 'memberId', memberId);
}

function createOwnerRequiredError(): ApiError {
  return new ApiError(
    'owner_required',
    "The owner's membership changes only through a transfer to another member",
  );
}
