import {
  getRowTitle,
  type Timeline,
  type TimelineEntry,
} from '@weeknight/core/recipes/timeline.ts';

const MIN_BAR_WIDTH = 6;
const MAX_TITLE_WIDTH = 66;
/** An upper estimate for the caption font, so that no text has to be measured. */
const CHARACTER_WIDTH = 6.5;
const LABEL_PADDING = 9;

/** A horizontal range in points. */
interface Span {
  start: number;
  end: number;
}

type LabelPlacement = 'timer' | 'active' | 'after' | 'before';

export interface ChartBar extends Span {
  entry: TimelineEntry;
  activeWidth: number;
  label: Span & { placement: LabelPlacement };
}

/** The steps of one item of equipment, in as many lanes as keep their labels from overlapping. */
export interface ChartRow {
  title: string;
  lanes: ChartBar[][];
}

interface ChartSize {
  width: number;
  fontScale: number;
}

/** Lists the layouts of `entry` in which its whole label fits, in order of preference. */
function listBarLayouts(
  entry: TimelineEntry,
  totalSeconds: number,
  { width, fontScale }: ChartSize,
): ChartBar[] {
  const getOffset = (seconds: number): number => (seconds / totalSeconds) * width;
  const start = Math.min(getOffset(entry.startSeconds), width - MIN_BAR_WIDTH);
  const activeEnd = Math.max(getOffset(entry.activeEndSeconds), start + MIN_BAR_WIDTH);
  const end = Math.max(getOffset(entry.endSeconds), activeEnd);
  const textWidth = entry.step.label.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING;

  const labels: ChartBar['label'][] = [
    { placement: 'timer', start: activeEnd, end },
    { placement: 'active', start, end: activeEnd },
    { placement: 'before', start: Math.max(0, start - textWidth - 1), end: start },
    { placement: 'after', start: end, end: Math.min(width, end + textWidth + 1) },
    // The label may also begin over the timer's tint.
    { placement: 'after', start: activeEnd, end: Math.min(width, activeEnd + textWidth + 1) },
  ];
  // If no placement fits the text, the widest one truncates it least.
  const requiredWidth = Math.min(
    textWidth,
    Math.max(...labels.map((label) => label.end - label.start)),
  );
  return labels
    .filter((label) => label.end - label.start >= requiredWidth)
    .map((label) => ({ entry, start, end, activeWidth: activeEnd - start, label }));
}

/** A label between two bars always belongs to the first, so `before` only ever starts a lane. */
function canFollow(bar: ChartBar, previousBar: ChartBar | undefined): boolean {
  if (!previousBar || bar.label.placement === 'before') return false;
  return Math.max(previousBar.end, previousBar.label.end) <= bar.start;
}

/** Continues the last lane or starts one, so that the steps read in order like lines of text. */
function addBar(lanes: ChartBar[][], layouts: ChartBar[]): void {
  const lastLane = lanes.at(-1) ?? [];
  const bar = layouts.find((layout) => canFollow(layout, lastLane.at(-1)));
  if (bar) lastLane.push(bar);
  else lanes.push(layouts.slice(0, 1));
}

/** Returns the width of the column of row titles at the default text size. */
export function getTitleWidth({ entries }: Timeline): number {
  const characterCount = Math.max(...entries.map((entry) => getRowTitle(entry.step).length));
  return Math.min(MAX_TITLE_WIDTH, (characterCount + 1) * CHARACTER_WIDTH);
}

export function layoutTimeline({ entries, totalSeconds }: Timeline, size: ChartSize): ChartRow[] {
  const lanesByTitle = new Map<string, ChartBar[][]>();
  for (const entry of entries) {
    const title = getRowTitle(entry.step);
    const lanes = lanesByTitle.get(title) ?? [];
    addBar(lanes, listBarLayouts(entry, totalSeconds, size));
    lanesByTitle.set(title, lanes);
  }
  return Array.from(lanesByTitle, ([title, lanes]) => ({ title, lanes }));
}
