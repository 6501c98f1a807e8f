import type { Extent } from '../raster/canvas.ts';
import { FULL_TURN, getLength, lerp, smoothMin } from '../raster/math.ts';
import type { Random } from '../raster/random.ts';

interface Geometry {
  /** Returns the approximate distance to the outline: positive inside and negative outside. */
  getInset: (x: number, y: number) => number;
  /** Returns the height as a fraction of the thickness. Replaces the default beveled profile. */
  getProfile?: (x: number, y: number) => number;
}

export type Shape = (extent: Extent, random: Random) => Geometry;

export function getEllipseInset({ radiusX, radiusY }: Extent, x: number, y: number): number {
  return (1 - getLength(x / radiusX, y / radiusY)) * Math.min(radiusX, radiusY);
}

export function getBoxInset(extent: Extent, cornerRadius: number, x: number, y: number): number {
  const excessX = Math.abs(x) - extent.radiusX + cornerRadius;
  const excessY = Math.abs(y) - extent.radiusY + cornerRadius;
  const outerDistance = getLength(Math.max(excessX, 0), Math.max(excessY, 0));
  return cornerRadius - outerDistance - Math.min(Math.max(excessX, excessY), 0);
}

export const ELLIPSE: Shape = (extent) => ({ getInset: (x, y) => getEllipseInset(extent, x, y) });

export const CAPSULE: Shape = (extent) => ({
  getInset: (x, y) => getBoxInset(extent, extent.radiusY, x, y),
});

export const BOX: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => smoothMin(radiusX - Math.abs(x), radiusY - Math.abs(y), 0.45 * radiusY),
});

/** A strip whose ends are cut on the diagonal. */
export const PARALLELOGRAM: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => smoothMin(radiusX - radiusY - Math.abs(x + y), radiusY - Math.abs(y), 5),
});

/** The straight edge is at -y. */
export const HALF_DISC: Shape = ({ radiusX, radiusY }) => {
  const disc = { radiusX, radiusY: 2 * radiusY };
  return { getInset: (x, y) => smoothMin(getEllipseInset(disc, x, y + radiusY), y + radiusY, 8) };
};

/** The tip points to +x. */
export const TRIANGLE: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const sideInset = 0.9 * ((radiusY * (1 - x / radiusX)) / 2 - Math.abs(y));
    return smoothMin(sideInset, x + radiusX - (y * y) / (4 * radiusX), 0.16 * radiusY);
  },
});

/** The tip points to +x. */
export const LEAF: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const u = x / radiusX;
    return radiusY * (1 - u * u) * (1 - 0.35 * u) - Math.abs(y);
  },
});

/** An ellipse that narrows toward +x. */
export const TEARDROP: Shape = (extent) => ({
  getInset: (x, y) => getEllipseInset(extent, x, y / (0.94 - (0.3 * x) / extent.radiusX)),
});

/** A random convex polygon with rounded corners. */
export const POLYGON: Shape = ({ radiusX, radiusY }, random) => {
  const sideCount = Math.floor(random(5, 7));
  const sides = Array.from({ length: sideCount }, (_, index) => {
    const angle = ((index + random(-0.22, 0.22)) / sideCount) * FULL_TURN;
    return {
      x: Math.cos(angle) / radiusX,
      y: Math.sin(angle) / radiusY,
      offset: random(0.7, 0.92),
    };
  });
  return {
    getInset: (x, y) => {
      let inset = 1.1 - getLength(x / radiusX, y / radiusY);
      for (const side of sides)
        inset = smoothMin(inset, side.offset - x * side.x - y * side.y, 0.2);
      return inset * radiusY;
    },
  };
};

export function createRingShape(wallWidth: number): Shape {
  return (extent) => ({
    getInset: (x, y) => wallWidth / 2 - Math.abs(getEllipseInset(extent, x, y) - wallWidth / 2),
  });
}

/** Creates an ellipse with a scalloped edge. `depth` is a fraction of the radius. */
export function createLobedShape(lobeCount: number, depth: number): Shape {
  return ({ radiusX, radiusY }) => ({
    getInset: (x, y) => {
      const distance = getLength(x / radiusX, y / radiusY);
      const lobe = Math.abs(Math.cos((Math.atan2(y / radiusY, x / radiusX) * lobeCount) / 2));
      return (1 - distance / lerp(1 - depth, 1, lobe)) * radiusY;
    },
  });
}
