const MINUTES_PER_HOUR = 60;

/** Produces "25 min", "2 hr" or "3 hr 10 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Formats epoch milliseconds for the device's locale: "6:05 PM" or "18:05". */
export function formatTimeOfDay(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
