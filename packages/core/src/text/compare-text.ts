/** Orders by code unit, which unlike `localeCompare` is the same on every device. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
