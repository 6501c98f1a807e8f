/** Formats whole seconds as "40 sec", "14 min" or "1 hr 15 min". */
export function formatDuration(totalSeconds: number): string {
  const parts = [
    [Math.floor(totalSeconds / 3600), 'hr'],
    [Math.floor(totalSeconds / 60) % 60, 'min'],
    [totalSeconds % 60, 'sec'],
  ];
  return (
    parts
      .filter(([value]) => value !== 0)
      .flat()
      .join(' ') || '0 sec'
  );
}
