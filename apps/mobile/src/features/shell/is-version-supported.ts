/** Compares dotted versions by number, so 1.10.0 is later than 1.9.0 and 1.2 equals 1.2.0. */
export function isVersionSupported(version: string, minimumVersion: string): boolean {
  const parts = version.split('.').map(Number);
  const differences = minimumVersion
    .split('.')
    .map((minimumPart, index) => (parts[index] ?? 0) - Number(minimumPart));
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
