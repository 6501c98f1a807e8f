import {
  convertImportProgress,
  convertUnsavedEdit,
} from '@weeknight/core/format-1/convert-imported-recipe.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { convertAccount, convertProfileChanges } from './convert-account.ts';
import { convertCatalog } from './convert-catalog.ts';
import { convertCookSession } from './convert-cook-session.ts';

interface ConversionContext {
  /** The key without its format prefix, such as `recipeDraft.<recipe id>`. */
  name: string;
  /** Returns the format 1 value with another name, or null. */
  readValue(name: string): unknown;
  /** For a value that becomes several. */
  storage: DeviceStorage;
}

/** Returns the format 2 value for a format 1 value, or null to drop it. It declares the type of `value`. */
type ValueConverter = (value: never, context: ConversionContext) => unknown;

/**
 * The converters of the values whose shape changed, by the first segment of their name. A value
 * without one is copied unchanged.
 */
export const VALUE_CONVERTERS: Partial<Record<string, ValueConverter>> = {
  account: convertAccount,
  catalog: convertCatalog,
  cookSession: convertCookSession,
  importProgress: convertImportProgress,
  pendingProfileChanges: convertProfileChanges,
  recipeDraft: convertUnsavedEdit,
};
