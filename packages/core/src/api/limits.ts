/** Limits that the server enforces and the app's forms mirror. */
export const LIMITS = {
  requestBodyBytes: 2_000_000,
  /** JSON values at all levels. A full batch of the densest mutations has fewer. */
  requestBodyValues: 150_000,
  requestBodyDepth: 16,
  socketMessageBytes: 1024,
  mutationsPerBatch: 100,
  /** JSON length of a batch's mutations. A character takes at most three bytes of the body. */
  batchCharacters: 600_000,
  entriesPerMutation: 1000,
  rowsPerScope: 20_000,
  /** JSON size of a scope's rows, tombstones included. It bounds the size of a snapshot. */
  bytesPerScope: 32_000_000,
  recipesPerCollection: 1000,
  nameLength: 60,
  itemNameLength: 300,
  householdMembers: 8,
  requestsPerMinute: 1200,
} as const;
