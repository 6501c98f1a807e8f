import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, G, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { getOutline, VESSELS, VesselShape } from './placeholder-vessels.tsx';

const PALETTES = [
  { backdrop: '#9DBBA4', highlight: '#E8703F', enamel: '#B23410', stripe: '#3F6690' },
  { backdrop: '#E5C08F', highlight: '#4F7FA6', enamel: '#22445F', stripe: '#B23410' },
  { backdrop: '#DDA9A4', highlight: '#5C9470', enamel: '#27563A', stripe: '#27563A' },
  { backdrop: '#8FAED0', highlight: '#F6CB62', enamel: '#D2941C', stripe: '#3F6690' },
  { backdrop: '#3F7370', highlight: '#FBF3E2', enamel: '#D9C7A6', stripe: '#D2941C' },
  { backdrop: '#EBD9B4', highlight: '#9A6590', enamel: '#5E3359', stripe: '#5E3359' },
  { backdrop: '#DB8A6B', highlight: '#6FB5B0', enamel: '#25706E', stripe: '#25706E' },
  { backdrop: '#E9C25E', highlight: '#615852', enamel: '#2B2522', stripe: '#B23410' },
  { backdrop: '#35506B', highlight: '#F5BDB0', enamel: '#D67F70', stripe: '#D67F70' },
] as const;
const ANGLES = [-38, -24, -10, 14, 32] as const;
const LAYOUT_ANGLES = [0, 55, 90, 145, 180, 235, 270] as const;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}

/** The option counts have no common factor, so one hash selects from each list independently. */
function selectOption<Option>(options: readonly [Option, ...Option[]], hash: number): Option {
  return options[hash % options.length] ?? options[0];
}

/**
 * Lidded cookware beside a napkin, a spoon and basil, in a shape, colors and layout that `seed`
 * selects. Like the dish images, it has the same colors in both color schemes.
 */
export const RecipePlaceholder = memo(function RecipePlaceholder({
  seed,
}: {
  seed: string;
}): ReactElement {
  const gradientId = useId();
  const hash = hashText(seed);
  const palette = selectOption<(typeof PALETTES)[number]>(PALETTES, hash);
  const vessel = selectOption(VESSELS, hash);
  const rotation = `rotate(${selectOption<number>(ANGLES, hash)} 50 50)`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id={gradientId} cx="36%" cy="32%" r="75%">
            <Stop offset={0} stopColor={palette.highlight} />
            <Stop offset={1} stopColor={palette.enamel} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={palette.backdrop} />
        <G transform={`rotate(${selectOption<number>(LAYOUT_ANGLES, hash)} 50 50)`}>
          <TableSetting stripeColor={palette.stripe} />
        </G>
        <Rect
          {...getOutline(vessel, 0)}
          transform={`translate(2 3) ${rotation}`}
          fill="black"
          opacity={0.18}
        />
        <G transform={rotation}>
          <VesselShape vessel={vessel} lidFill={`url(#${gradientId})`} rimColor={palette.enamel} />
        </G>
      </Svg>
    </View>
  );
});

function TableSetting({ stripeColor }: { stripeColor: string }): ReactElement {
  return (
    <>
      <G transform="rotate(-16 20 80)">
        <Rect x={-24} y={44} width={74} height={80} fill="#F6F0E4" />
        <G stroke={stripeColor} strokeWidth={5} strokeOpacity={0.32}>
          <Path d="M-15 44v80m10-80v80m10-80v80m10-80v80m10-80v80m10-80v80m10-80v80" />
          <Path d="M-24 49h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74" />
        </G>
      </G>
      <G transform="rotate(38 86 76)" fill="#C8965A">
        <Rect x={84.6} y={78} width={2.8} height={40} rx={1.4} />
        <Ellipse cx={86} cy={73} rx={5} ry={7} />
        <Ellipse cx={86} cy={72.6} rx={3.5} ry={5.2} fill="#B5814A" />
      </G>
      <Path d="M14 22c-3-8 1-14 9-15c2 8-1 13-9 15z" fill="#2F7A45" />
      <Path d="M12 24c-6 0-9-4-9-10c6 0 9 4 9 10z" fill="#47925A" />
    </>
  );
}
