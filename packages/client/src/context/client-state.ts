import type { Account } from '@weeknight/core/account/account.ts';
import { DEFAULT_APP_CONFIG, type AppConfig } from '@weeknight/core/api/app-config.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { RejectedGroup } from '@weeknight/core/sync/group-outcome.ts';
import { EMPTY_SCOPE_ROWS, type ScopeRows } from '@weeknight/core/sync/scope-rows.ts';

/** Everything that screens render. A field keeps its identity until its content changes. */
export interface ClientState {
  /** `expired` keeps the cache and the queue until the same user signs in again. */
  sessionStatus: 'loading' | 'signedOut' | 'expired' | 'signedIn';
  account: Account | null;
  config: AppConfig;
  /** Whether the server answered the latest request. */
  isOnline: boolean;
  /** Library and signature recipes. */
  catalog: CatalogRecipe[];
  /** `failed` only while there is no cached catalog. */
  catalogStatus: 'loading' | 'failed' | 'ready';
  /** The household's rows, or the user's own without a household, with queued mutations applied. */
  sharedRows: ScopeRows;
  /** The user's own rows, for personal collections. Equal to `sharedRows` without a household. */
  personalRows: ScopeRows;
  /** False until `sharedRows` has been loaded from the cache or the server. */
  hasLoadedRows: boolean;
  /** The number of queued mutation groups, each of which is one user action. */
  pendingGroupCount: number;
  /** Ids of the rows in `sharedRows` that a queued mutation targets. */
  pendingRowIds: ReadonlySet<string>;
  /** Oldest first. Each stays, also across restarts, until `dismissRejectedGroup`. */
  rejectedGroups: readonly RejectedGroup[];
}

export const SIGNED_OUT_STATE = {
  account: null,
  catalog: [],
  catalogStatus: 'loading',
  sharedRows: EMPTY_SCOPE_ROWS,
  personalRows: EMPTY_SCOPE_ROWS,
  hasLoadedRows: false,
  pendingGroupCount: 0,
  pendingRowIds: new Set(),
  rejectedGroups: [],
} satisfies Partial<ClientState>;

export const INITIAL_STATE: ClientState = {
  ...SIGNED_OUT_STATE,
  sessionStatus: 'loading',
  config: DEFAULT_APP_CONFIG,
  isOnline: true,
};
