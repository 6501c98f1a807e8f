export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens this app's page in the App Store or Google Play. */
  openStorePage(): Promise<void>;
}
