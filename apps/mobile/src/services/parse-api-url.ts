const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#]+$/;

/** Returns the server's origin without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = (value ?? '').trim().replace(/\/$/, '');
  if (!ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an origin such as https://api.example.com, received ${JSON.stringify(value)}.`,
    );
  }
  return apiUrl;
}
