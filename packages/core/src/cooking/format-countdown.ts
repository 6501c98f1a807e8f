function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole `totalSeconds` as "3:42", or as "1:05:00" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
