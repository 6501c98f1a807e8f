import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import parseAddresses from 'nodemailer/lib/addressparser';
import { boolean, number, string, ValidationError, type InferType, type StringSchema } from 'yup';
import type { ServerDependencies } from '../context/server-context.ts';
import { gestureConfigSchema } from './gesture-config.ts';
import type { SiteConfig } from '../context/site-config.ts';
import { vendorConfigSchema } from './vendor-config.ts';

/** The message omits the value, since a URL may contain a password. */
function buildUrlSchema(protocols: string[]): StringSchema<string> {
  return string()
    .required()
    .test(
      'url',
      `\${path} must be a URL that starts with ${protocols.join(' or ')}`,
      (value) => !value || protocols.includes(URL.parse(value)?.protocol ?? ''),
    );
}

const configSchema = vendorConfigSchema
  .shape({
    DATABASE_URL: buildUrlSchema(['postgres:', 'postgresql:']),
    PUBLIC_URL: buildUrlSchema(['https:', 'http:']).transform((value: string) =>
      value.replace(/\/$/, ''),
    ),
    SMTP_URL: buildUrlSchema(['smtps:', 'smtp:']),
    MAIL_FROM: string().required(),
    HOST: string().default('0.0.0.0'),
    PORT: number().integer().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: string(),
    LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    IMPORT_ENABLED: boolean().default(DEFAULT_APP_CONFIG.import_enabled),
    MINIMUM_APP_VERSION: string()
      .matches(/^\d+\.\d+\.\d+$/)
      .default(DEFAULT_APP_CONFIG.minimum_app_version),
  })
  .concat(gestureConfigSchema);

export type Config = InferType<typeof configSchema>;

/** @throws Error that names every invalid variable of `environment`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  try {
    return configSchema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? new Error(`Invalid configuration: ${error.errors.join('; ')}`)
      : error;
  }
}

/** The developer's name and address default to those of the mail sender. */
export function buildSiteConfig(config: Config): SiteConfig {
  const [sender] = parseAddresses(config.MAIL_FROM, { flatten: true });
  return {
    appIdentifier: config.APP_IDENTIFIER,
    developerName: config.DEVELOPER_NAME || sender?.name || 'Weeknight',
    supportEmail: config.SUPPORT_EMAIL || sender?.address || config.MAIL_FROM,
    appleTeamId: config.APPLE_TEAM_ID,
    appStoreAppId: config.APP_STORE_APP_ID,
    androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

export function buildReviewAccount({
  REVIEW_ACCOUNT_EMAIL: email,
  REVIEW_ACCOUNT_CODE: code,
}: Config): ServerDependencies['reviewAccount'] {
  return email && code ? { email, code } : undefined;
}
