/** The publisher's details for the public pages and the app-link files. */
export interface SiteConfig {
  /** The iOS bundle identifier and the Android package name. */
  appIdentifier: string;
  /** As the store listings name the developer. */
  developerName: string;
  supportEmail: string;
  appleTeamId?: string;
  appStoreAppId?: number;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificateFingerprints?: string[];
}

export const DEFAULT_APP_IDENTIFIER = 'app.weeknight.planner';
