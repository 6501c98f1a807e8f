import { LIMITS } from '../api/limits.ts';

/** The toast for each reason that a mutation can be rejected. */
export const REJECTION_MESSAGES = {
  invalid_mutation: 'That change couldn’t be saved, so it was undone.',
  mutation_too_large: 'That’s too much to save at once, so nothing was changed.',
  scope_full: 'There’s no room to save more. Delete some recipes or list items first.',
  storage_full: 'There’s no room to save more. What you delete makes room after 90 days.',
  collection_full: `A collection holds up to ${LIMITS.recipesPerCollection} recipes.`,
  collection_deleted: 'That collection was deleted, so the recipe wasn’t added to it.',
  entitlement_required: 'Saving a new recipe needs a subscription. Your draft is in Collections.',
} as const;
export type RejectionCode = keyof typeof REJECTION_MESSAGES;

export class MutationRejectedError extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode) {
    super(`Mutation rejected with code ${code}`);
    this.name = 'MutationRejectedError';
    this.code = code;
  }
}
