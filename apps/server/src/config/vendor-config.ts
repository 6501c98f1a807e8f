import { SIGN_IN_CODE_LENGTH } from '@weeknight/core/account/account-schemas.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { array, number, object, string, type InferType, type Schema } from 'yup';
import { DEFAULT_APP_IDENTIFIER } from '../context/site-config.ts';

/** Below the app's request timeout, so the user sees the server's error rather than a network error. */
export const VENDOR_TIMEOUT_MS = 8 * SECOND_MS;

const commaSeparatedListSchema = array(string().trim().required()).transform(
  (_value: unknown, text: string) => text.split(','),
);

/** Makes `schema` required once the variable `enablingName` is set, so a partial setup fails at start. */
function requireWith<VariableSchema extends Schema>(
  enablingName: string,
  schema: VariableSchema,
): VariableSchema {
  return schema.when(enablingName, {
    is: Boolean,
    then: (optionalSchema) =>
      optionalSchema.required(`\${path} is required when ${enablingName} is set`),
  });
}

/** The variables of Apple's and Google's services. Each service is off until its first variable is set. */
export const vendorConfigSchema = object({
  APP_IDENTIFIER: string().default(DEFAULT_APP_IDENTIFIER),
  DEVELOPER_NAME: string().trim(),
  SUPPORT_EMAIL: string().email(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema,

  APP_STORE_KEY_FILE: string(),
  APP_STORE_KEY_ID: requireWith('APP_STORE_KEY_FILE', string()),
  APP_STORE_ISSUER_ID: requireWith('APP_STORE_KEY_FILE', string()),
  APP_STORE_APP_ID: requireWith('APP_STORE_KEY_FILE', number().integer().positive()),
  APP_STORE_ROOT_CERTIFICATE_FILES: requireWith('APP_STORE_KEY_FILE', commaSeparatedListSchema),

  GOOGLE_PLAY_KEY_FILE: string(),
  GOOGLE_PLAY_PUSH_ACCOUNT: requireWith('GOOGLE_PLAY_KEY_FILE', string().email()),

  APPLE_SIGN_IN_KEY_FILE: string(),
  APPLE_SIGN_IN_KEY_ID: requireWith('APPLE_SIGN_IN_KEY_FILE', string()),
  APPLE_TEAM_ID: requireWith('APPLE_SIGN_IN_KEY_FILE', string()),

  GOOGLE_SIGN_IN_CLIENT_IDS: commaSeparatedListSchema,

  YOUTUBE_API_KEY: string(),

  REVIEW_ACCOUNT_EMAIL: string().trim().lowercase().email(),
  REVIEW_ACCOUNT_CODE: requireWith(
    'REVIEW_ACCOUNT_EMAIL',
    string().length(SIGN_IN_CODE_LENGTH).matches(/^\d+$/, '${path} must contain only digits'),
  ),
});

export type VendorConfig = InferType<typeof vendorConfigSchema>;
