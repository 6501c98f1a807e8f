import { formatFraction } from './format-number.ts';

type LengthUnit = 'inch' | 'cm' | 'mm';

const MILLIMETERS_PER_UNIT: Record<LengthUnit, number> = { inch: 25.4, cm: 10, mm: 1 };

function formatLength(millimeters: number, unit: LengthUnit): string {
  const length = millimeters / MILLIMETERS_PER_UNIT[unit];
  if (unit === 'inch') {
    if (length < 1) return formatFraction(length);
    return formatFraction(length < 4 ? Math.round(length * 4) / 4 : Math.round(length));
  }
  const allowsHalves = unit === 'cm' && length > 2 && length < 10;
  return String(allowsHalves ? Math.round(length * 2) / 2 : Math.round(length));
}

/** Converts the `lengths` of one object to the other unit system, to a knife's precision. */
export function convertLengths(
  lengths: number[],
  sourceUnit: LengthUnit,
): { lengthTexts: string[]; unit: LengthUnit } {
  const millimeters = lengths.map((length) => length * MILLIMETERS_PER_UNIT[sourceUnit]);
  const metricUnit = Math.min(...millimeters) < 9.5 ? 'mm' : 'cm';
  const unit = sourceUnit === 'inch' ? metricUnit : 'inch';
  return { lengthTexts: millimeters.map((length) => formatLength(length, unit)), unit };
}
