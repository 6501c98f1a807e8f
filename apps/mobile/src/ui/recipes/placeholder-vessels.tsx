/** Lidded cookware, drawn overhead in a 100 by 100 view box. */
import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

interface Vessel {
  width: number;
  height: number;
  cornerRadius: number;
  hasLongHandle?: boolean;
}

/** A round pot, an oval pot, a baking dish and a skillet. */
export const VESSELS: [Vessel, ...Vessel[]] = [
  { width: 64, height: 64, cornerRadius: 32 },
  { width: 72, height: 54, cornerRadius: 27 },
  { width: 68, height: 50, cornerRadius: 9 },
  { width: 60, height: 60, cornerRadius: 30, hasLongHandle: true },
];

/** Returns the outline of `vessel`, moved inward by `inset`, as the props of a `Rect`. */
export function getOutline(
  { width, height, cornerRadius }: Vessel,
  inset: number,
): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  return {
    x: 50 - width / 2 + inset,
    y: 50 - height / 2 + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
    rx: Math.max(cornerRadius - inset, 3),
  };
}

interface VesselShapeProps {
  vessel: Vessel;
  lidFill: string;
  rimColor: string;
}

export function VesselShape({ vessel, lidFill, rimColor }: VesselShapeProps): ReactElement {
  const groove = { fill: 'none', stroke: 'black', strokeOpacity: 0.16, strokeWidth: 0.7 };
  return (
    <>
      {vessel.hasLongHandle ? (
        <Rect x={70} y={45.5} width={52} height={9} rx={4.5} fill="#3A322D" />
      ) : (
        <Rect
          x={44 - vessel.width / 2}
          y={42}
          width={vessel.width + 12}
          height={16}
          rx={5}
          fill="none"
          stroke={rimColor}
          strokeWidth={3.2}
        />
      )}
      <Rect {...getOutline(vessel, 0)} fill={rimColor} />
      <Rect {...getOutline(vessel, 1.4)} {...groove} fill={lidFill} />
      <Rect {...getOutline(vessel, 3.6)} {...groove} stroke="white" strokeOpacity={0.28} />
      <Rect {...getOutline(vessel, 8)} {...groove} />
      <Rect {...getOutline(vessel, 15)} {...groove} />
      <Circle cx={50.8} cy={51.6} r={6} fill="black" opacity={0.22} />
      <Circle cx={50} cy={50} r={6} fill="#F6F0E4" />
      <Circle cx={50} cy={50} r={4} fill="#E8E0D3" />
    </>
  );
}
