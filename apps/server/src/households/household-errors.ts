import { ApiError } from '@weeknight/core/api/api-error.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';

const HOUSEHOLD_ERRORS = {
  invite_code_unknown: {
    statusCode: 404,
    message: 'No household has that code. Check it, or ask for a new one.',
  },
  household_full: {
    statusCode: 409,
    message: `That household is full. It can have up to ${LIMITS.householdMembers} members.`,
  },
  household_storage_full: {
    statusCode: 409,
    message: 'Your recipes and lists are more than this household has room for.',
  },
  already_a_member: { statusCode: 409, message: 'You’re already a member of this household.' },
  already_in_household: {
    statusCode: 409,
    message: 'You’re already in a household. Leave it first.',
  },
  owner_cannot_leave: {
    statusCode: 409,
    message: 'Make someone else the owner, or remove the other members, before you leave.',
  },
  not_in_household: { statusCode: 403, message: 'You’re not in a household.' },
  owner_required: { statusCode: 403, message: 'Only the household’s owner can do that.' },
  member_unknown: { statusCode: 404, message: 'That person is no longer in the household.' },
} as const;

export function buildHouseholdError(code: keyof typeof HOUSEHOLD_ERRORS): ApiError {
  const { statusCode, message } = HOUSEHOLD_ERRORS[code];
  return new ApiError(statusCode, code, message);
}
