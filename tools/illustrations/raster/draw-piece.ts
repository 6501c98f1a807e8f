import { forEachPixel, getClarity, getHeight, getPixelIndex, transformPoint } from './canvas.ts';
import type { Canvas, Extent, Surface, Transform } from './canvas.ts';
import { clamp, FULL_TURN } from './math.ts';
import { mergeSurface } from './merge-surface.ts';

/** One rigid object in local coordinates, with heights measured from its underside. */
export interface Piece extends Extent {
  thickness: number;
  /** Prevents the piece from tilting and from sinking into its support. */
  isLevel?: boolean;
  getSurface: (x: number, y: number) => Surface | undefined;
}

interface Plane {
  height: number;
  slopeX: number;
  slopeY: number;
}

interface Probe {
  x: number;
  y: number;
  height: number;
  isLiquid: boolean;
}

const PROBE_COUNT = 24;
const MAX_SLOPE = 0.36;

function probeFootprint(canvas: Canvas, piece: Piece, transform: Transform): Probe[] {
  return Array.from({ length: PROBE_COUNT }, (_, probeIndex) => {
    const angle = (probeIndex / PROBE_COUNT) * FULL_TURN;
    const distance = 0.2 + 0.28 * (probeIndex % 3);
    const x = Math.cos(angle) * distance * piece.radiusX;
    const y = Math.sin(angle) * distance * piece.radiusY;
    const index = getPixelIndex(canvas, transformPoint(transform, x, y));
    return { x, y, height: getHeight(canvas, index), isLiquid: getClarity(canvas, index) > 0 };
  });
}

function getMean(probes: Probe[], getValue: (probe: Probe) => number): number {
  return probes.reduce((sum, probe) => sum + getValue(probe), 0) / probes.length;
}

/** Fits a plane to `probes` by least squares, then lifts it until none is `tolerance` above it. */
function fitSupportPlane(probes: Probe[], maxSlope: number, tolerance: number): Plane {
  const meanHeight = getMean(probes, ({ height }) => height);
  const fitSlope = (axis: 'x' | 'y'): number => {
    const covariance = getMean(probes, (probe) => probe[axis] * (probe.height - meanHeight));
    return clamp(covariance / getMean(probes, (probe) => probe[axis] ** 2), -maxSlope, maxSlope);
  };
  const [slopeX, slopeY] = [fitSlope('x'), fitSlope('y')];
  const peakHeight = Math.max(
    ...probes.map(({ x, y, height }) => height - x * slopeX - y * slopeY),
  );
  return { height: Math.max(meanHeight, peakHeight - tolerance), slopeX, slopeY };
}

/**
 * Rests `piece` on what the canvas already holds. `immersion` is the fraction of its thickness
 * that sinks below the surface of a liquid.
 */
export function drawPiece(canvas: Canvas, piece: Piece, transform: Transform, immersion = 0): void {
  const probes = probeFootprint(canvas, piece, transform);
  const thickness = piece.thickness * transform.scale;
  const plane = piece.isLevel
    ? fitSupportPlane(probes, 0, 0)
    : fitSupportPlane(probes, MAX_SLOPE * transform.scale, 0.75 * thickness + 2.5);
  const liquidFraction = getMean(probes, ({ isLiquid }) => Number(isLiquid));
  const baseHeight = plane.height - thickness * immersion * liquidFraction;
  forEachPixel(canvas, transform, piece, (index, x, y) => {
    const surface = piece.getSurface(x, y);
    if (!surface) return;
    const supportHeight = baseHeight + x * plane.slopeX + y * plane.slopeY;
    surface.height = supportHeight + surface.height * transform.scale;
    mergeSurface(canvas, index, surface);
  });
}
