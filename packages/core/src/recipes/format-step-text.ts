import { findMeasurements, type Measurement } from '../quantities/find-measurements.ts';
import type { DisplayOptions } from '../quantities/scale.ts';

/** The text between equivalents, as in "1 cup (240 ml)" and "200C/180C fan/400F". */
const EQUIVALENT_SEPARATOR = /^(?: fan)? ?(?:[(/]|or) ?(?:fan |about )?$/i;

function getEndIndex({ index, text }: Measurement): number {
  return index + text.length;
}

function groupEquivalents(text: string): Measurement[][] {
  const groups: Measurement[][] = [];
  let endIndex = 0;
  for (const measurement of findMeasurements(text)) {
    const lastGroup = groups.at(-1);
    const separator = text.slice(endIndex, measurement.index);
    if (lastGroup && EQUIVALENT_SEPARATOR.test(separator)) lastGroup.push(measurement);
    else groups.push([measurement]);
    endIndex = getEndIndex(measurement);
  }
  return groups;
}

/**
 * Scales the amounts in a step's `text`, and converts its amounts, temperatures and lengths.
 * Durations, temperatures, package sizes, pan sizes and amounts per portion do not scale.
 * A measurement that the author also gives in `unitSystem` is not converted.
 */
export function formatStepText(text: string, { scaleFactor, unitSystem }: DisplayOptions): string {
  let formatted = '';
  let endIndex = 0;
  for (const group of groupEquivalents(text)) {
    const needsConversion = group.every(({ system }) => system !== null && system !== unitSystem);
    for (const measurement of group) {
      const system = needsConversion ? unitSystem : (measurement.system ?? unitSystem);
      formatted += text.slice(endIndex, measurement.index);
      formatted += measurement.format({ scaleFactor, unitSystem: system });
      endIndex = getEndIndex(measurement);
    }
  }
  return formatted + text.slice(endIndex);
}
