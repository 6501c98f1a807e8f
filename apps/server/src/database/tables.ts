import type { Profile } from '@weeknight/core/account/account.ts';
import type { ImportFailure, ImportJob } from '@weeknight/core/import/import-job.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import type { IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import type { Subscription } from '@weeknight/core/billing/subscription.ts';
import type { RejectionCode } from '@weeknight/core/rows/rejection.ts';
import type { TableName } from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { ArchiveTables } from './archive-tables.ts';

export type QuotaName = 'recipes' | 'otherRows';

/** The JSON size of a scope's rows. `totalBytes` includes tombstones. */
export type ScopeUsage = Record<QuotaName, { activeBytes: number; totalBytes: number }>;

/** A scope has the id of its user or household. */
interface ScopesTable {
  id: string;
  epoch: Generated<string>;
  version: Generated<number>;
  /** The version of the latest purge marker that has expired. An earlier cursor needs a snapshot. */
  minCursorVersion: Generated<number>;
  /** Kept current by each batch. Any other write resets it to null, and the next batch measures it. */
  usage: JSONColumnType<ScopeUsage | null, undefined, null>;
}

interface ScopeRowsTable {
  scopeId: string;
  id: string;
  tableName: TableName;
  /** The scope's version when the row last changed. */
  version: number;
  /** Null makes the row a purge marker, which tells devices to remove their copy. */
  data: JSONColumnType<SyncedRow | null, string, null>;
  /** Set on a purge marker by the scope's next compaction. */
  markerExpiresAt: Date | null;
  /** The size of `data` as JSON text. */
  byteCount: GeneratedAlways<number | null>;
}

/** A group that is sent again gets its recorded result. */
interface ProcessedGroupsTable {
  userId: string;
  id: string;
  rejectionCode: RejectionCode | null;
  expiresAt: Date;
}

interface UsersTable {
  id: string;
  email: string;
  profile: JSONColumnType<Profile>;
  /** The end of paid access without a subscription, which only the review account has. */
  complimentaryAccessExpiresAt: Date | null;
  /** Derived from `subscriptions` and `complimentaryAccessExpiresAt` by `deriveEntitlement`. */
  entitlementExpiresAt: Date | null;
  createdAt: Date;
}

interface HouseholdsTable {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
}

interface HouseholdMembersTable {
  userId: string;
  householdId: string;
  joinedAt: Generated<Date>;
  /** Whether the member brought their list and plan. */
  includesListAndPlan: boolean;
}

interface SessionsTable {
  tokenHash: string;
  /** Null after the account's deletion, which tells the session's device to delete its data. */
  userId: string | null;
  expiresAt: Date;
}

interface SignInCodesTable {
  email: string;
  codeHash: string;
  linkTokenHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface AttemptCountersTable {
  keyHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface ImportJobsTable {
  id: string;
  userId: string;
  url: string;
  status: ImportJob['status'];
  draft: JSONColumnType<RecipeDraft | null, undefined>;
  failure: JSONColumnType<ImportFailure | null, undefined>;
  createdAt: Date;
}

interface ImportImagesTable {
  id: Generated<string>;
  /** A WebP file. */
  content: Buffer;
  /** A smaller WebP file. Null until it is first requested. */
  thumbnail: Buffer | null;
  createdAt: Date;
}

interface SubscriptionsTable extends Omit<Subscription, 'expiresAt'> {
  id: string;
  userId: string;
  expiresAt: Date;
  replacedId: string | null;
  verifiedAt: Date;
}

interface IdentitiesTable {
  provider: IdentityProvider;
  subject: string;
  userId: string;
  refreshToken: string | null;
}

interface SignInNoncesTable {
  nonceHash: string;
  expiresAt: Date;
}

export interface Tables extends ArchiveTables {
  scopes: ScopesTable;
  scopeRows: ScopeRowsTable;
  processedGroups: ProcessedGroupsTable;
  users: UsersTable;
  households: HouseholdsTable;
  householdMembers: HouseholdMembersTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  attemptCounters: AttemptCountersTable;
  subscriptions: SubscriptionsTable;
  identities: IdentitiesTable;
  signInNonces: SignInNoncesTable;
  importJobs: ImportJobsTable;
  importImages: ImportImagesTable;
}
