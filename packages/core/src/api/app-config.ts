/** Flags served by `GET /v1/config`. The keys are part of the API. */
export interface AppConfig {
  import_enabled: boolean;
  minimum_app_version: string;
}

/** Used until the config endpoint has answered once, and for keys that its response lacks. */
export const DEFAULT_APP_CONFIG: AppConfig = {
  import_enabled: true,
  minimum_app_version: '1.0.0',
};
