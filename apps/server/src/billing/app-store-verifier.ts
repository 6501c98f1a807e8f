import {
  APIException,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { setTimeout } from 'node:timers/promises';
import { object, string } from 'yup';
import { parseInput } from '../http/parse-input.ts';
import { fetchAppStoreSubscription, type AppStoreEnvironment } from './app-store-subscription.ts';
import { buildBillingError } from './billing-errors.ts';
import type { PurchaseVerifier, StoreSubscription } from '../context/purchase-verifier.ts';

interface AppStoreOptions {
  production: AppStoreEnvironment;
  /** App Review and TestFlight purchase in Sandbox, so a production server accepts it too. */
  sandbox: AppStoreEnvironment;
  /** Apple's API client has no timeout option. */
  timeoutMs: number;
}

/** A Sandbox notification has no `appAppleId`, which Production reports as a wrong app. */
const ENVIRONMENT_MISMATCHES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

/** Production answers 404 for a Sandbox id, and 401 for every id until the app's first release. */
const MISMATCH_STATUS_CODES = [401, 404];

const notificationSchema = object({ signedPayload: string().required() });

function isEnvironmentMismatch(error: unknown): boolean {
  if (error instanceof APIException) return MISMATCH_STATUS_CODES.includes(error.httpStatusCode);
  return error instanceof VerificationException && ENVIRONMENT_MISMATCHES.includes(error.status);
}

function throwBillingError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  const isInvalid =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw buildBillingError(isInvalid ? 'purchase_invalid' : 'store_unreachable', error);
}

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`The App Store did not respond within ${timeoutMs} ms`);
}

function queryEitherEnvironment<Result>(
  { production, sandbox, timeoutMs }: AppStoreOptions,
  runQuery: (environment: AppStoreEnvironment) => Promise<Result>,
): Promise<Result> {
  const result = runQuery(production).catch((error: unknown) => {
    if (isEnvironmentMismatch(error)) return runQuery(sandbox);
    throw error;
  });
  return Promise.race([result, rejectAfterTimeout(timeoutMs)]).catch(throwBillingError);
}

async function verifyTransaction(
  environment: AppStoreEnvironment,
  signedTransaction: string,
): Promise<StoreSubscription> {
  const { originalTransactionId = '' } =
    await environment.dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  // The signature has settled the environment, so a failure here must not count as a mismatch.
  return fetchAppStoreSubscription(environment, originalTransactionId).catch(throwBillingError);
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  return {
    verifyPurchase: (purchaseToken) =>
      queryEitherEnvironment(options, (environment) =>
        verifyTransaction(environment, purchaseToken),
      ),

    verifyNotification: async ({ body }) => {
      const { signedPayload } = parseInput(notificationSchema, body);
      return queryEitherEnvironment(options, async (environment) => {
        const { data } = await environment.dataVerifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo
          ? verifyTransaction(environment, data.signedTransactionInfo)
          : null;
      });
    },

    fetchSubscription: (id) =>
      queryEitherEnvironment(options, (environment) => fetchAppStoreSubscription(environment, id)),
  };
}
