/** Limits that the server enforces and the app's forms mirror. */
export const LIMITS = {
  requestBodyBytes: 2_000_000,
  /** JSON values at all levels. A full group of the densest mutations has fewer. */
  requestBodyValues: 150_000,
  requestBodyDepth: 16,
  socketMessageBytes: 1024,
  groupsPerBatch: 100,
  /** JSON length of a group's mutations. A character takes at most three bytes of the body. */
  groupCharacters: 600_000,
  entriesPerMutation: 20_000,
  /** JSON size of a scope's imported recipes, and separately of its other rows. Excludes tombstones. */
  activeBytesPerQuota: 32_000_000,
  /** Includes tombstones, which bounds repeated adding and deleting. */
  totalBytesPerQuota: 128_000_000,
  recipesPerCollection: 1000,
  nameLength: 60,
  itemNameLength: 300,
  dislikedFoods: 100,
  householdMembers: 8,
  requestsPerMinute: 1200,
} as const;
