import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

/**
 * A lidded pot beside a checked napkin, a spoon and basil. Like the dish pictures, it is drawn
 * overhead and has the same colors in both color schemes.
 */
export function RecipePlaceholder(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Rect width={100} height={100} fill="#9DBBA4" />
        <G transform="rotate(-16 20 80)">
          <Rect x={-24} y={44} width={74} height={80} fill="#F6F0E4" />
          <G stroke="#3F6690" strokeWidth={5} strokeOpacity={0.32}>
            <Path d="M-5 44v80m10-80v80m10-80v80m10-80v80m10-80v80m10-80v80" />
            <Path d="M-24 49h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74m-74 10h74" />
          </G>
        </G>
        <G transform="rotate(38 86 76)" fill="#C8965A">
          <Rect x={84.6} y={78} width={2.8} height={40} />
          <Ellipse cx={86} cy={73} rx={5} ry={7} />
          <Ellipse cx={86} cy={72.6} rx={3.5} ry={5.2} fill="#B5814A" />
        </G>
        <Path d="M14 22c-3-8 1-14 9-15c2 8-1 13-9 15z" fill="#2F7A45" />
        <Path d="M12 24c-6 0-9-4-9-10c6 0 9 4 9 10z" fill="#47925A" />
        <Pot />
      </Svg>
    </View>
  );
}

function Pot(): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="36%" cy="32%" r="75%">
          <Stop offset={0} stopColor="#E8703F" />
          <Stop offset={1} stopColor="#B23410" />
        </RadialGradient>
      </Defs>
      <Circle cx={52} cy={53} r={33} fill="black" opacity={0.16} />
      <Rect
        x={11}
        y={42}
        width={78}
        height={16}
        rx={5}
        transform="rotate(-24 50 50)"
        fill="none"
        stroke="#B23410"
        strokeWidth={3.2}
      />
      <Circle cx={50} cy={50} r={33} fill="#8F280B" />
      <Circle cx={50} cy={50} r={31.6} fill={`url(#${gradientId})`} />
      <G fill="none" stroke="#8F280B" strokeOpacity={0.35} strokeWidth={0.7}>
        <Circle cx={50} cy={50} r={25} />
        <Circle cx={50} cy={50} r={16} />
      </G>
      <Path
        d="M23.5 40a28.3 28.3 0 0 1 17-16.7"
        fill="none"
        stroke="white"
        strokeOpacity={0.45}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <Circle cx={51.2} cy={51.8} r={6} fill="black" opacity={0.22} />
      <Circle cx={50} cy={50} r={6} fill="#F6F0E4" />
      <Circle cx={50} cy={50} r={4} fill="#E8E0D3" />
    </>
  );
}
