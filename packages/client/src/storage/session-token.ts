import { defineStorageKey } from './storage-key.ts';
import type { SecureStorage } from './storage.ts';

const TOKEN_KEY = defineStorageKey<string>('session');

/** A format 1 token stays under its key, because moving it would fail on a full device. */
const FORMAT_1_TOKEN_KEY = 'v1.session';

export async function readSessionToken(storage: SecureStorage): Promise<string | null> {
  return (await storage.getItem(TOKEN_KEY)) ?? storage.getItem(FORMAT_1_TOKEN_KEY);
}

export function writeSessionToken(storage: SecureStorage, token: string): Promise<void> {
  return storage.setItem(TOKEN_KEY, token);
}

export async function deleteSessionToken(storage: SecureStorage): Promise<void> {
  await Promise.all([storage.deleteItem(TOKEN_KEY), storage.deleteItem(FORMAT_1_TOKEN_KEY)]);
}
