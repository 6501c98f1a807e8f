import { object, string } from 'yup';
import type { Account } from './account.ts';
import { defineEndpoint } from '../api/endpoint.ts';
import { STORE_NAMES } from '../billing/subscription.ts';

/** Apple's token contains a certificate chain and has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export const storeSchema = object({ store: string().oneOf(STORE_NAMES).required() });

const purchaseSchema = storeSchema.shape({
  purchaseToken: string().max(MAX_PURCHASE_TOKEN_LENGTH).required(),
});

export const PURCHASE_ENDPOINT = defineEndpoint(
  'POST',
  '/v1/billing/purchases',
  purchaseSchema,
).withResponse<Account>();
