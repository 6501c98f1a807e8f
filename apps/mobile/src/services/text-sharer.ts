export interface TextSharer {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
