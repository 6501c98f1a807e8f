import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { boolean, number, string, ValidationError, type InferType, type StringSchema } from 'yup';
import { gestureConfigSchema } from './gesture-config.ts';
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
