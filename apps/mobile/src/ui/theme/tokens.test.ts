import { THEMES, TONES } from './tokens.ts';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'textSecondary', background: 'fill' },
  { foreground: 'textPrimary', background: 'raised' },
  { foreground: 'danger', background: 'background' },
  { foreground: 'accent', background: 'fill' },
  { foreground: 'accent', background: 'background' },
] as const;

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
  test.each(TEXT_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
