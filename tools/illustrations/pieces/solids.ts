import { FULL_TURN, getDomeHeight, getLength, smoothMin } from '../raster/math.ts';
import type { Shape } from './shapes.ts';

const CUBE_HALF_SIDE = 0.68;

/** A cube tilted at random, so that up to three faces are visible. */
export const CUBE: Shape = ({ radiusX, radiusY }, random) => {
  const [pitch, roll] = [random(0.25, 0.62), random(0.2, 0.5)];
  const faceNormals = [
    { x: Math.cos(pitch), y: 0, z: Math.sin(pitch) },
    {
      x: -Math.sin(pitch) * Math.sin(roll),
      y: Math.cos(roll),
      z: Math.cos(pitch) * Math.sin(roll),
    },
    {
      x: -Math.sin(pitch) * Math.cos(roll),
      y: -Math.sin(roll),
      z: Math.cos(pitch) * Math.cos(roll),
    },
  ];
  const getTop = (x: number, y: number): number => {
    let top = 2;
    for (const normal of faceNormals) {
      const distance = CUBE_HALF_SIDE - (normal.x * x) / radiusX - (normal.y * y) / radiusY;
      top = smoothMin(top, distance / normal.z, 0.42);
    }
    return top;
  };
  return {
    // The underside is the top reflected through the center; the outline is where they meet.
    getInset: (x, y) => ((getTop(x, y) + getTop(-x, -y)) * radiusY) / 3,
    getProfile: (x, y) => 0.45 + 0.72 * getTop(x, y),
  };
};

/** Creates a clump of overlapping spheres, such as a curd or a crumble of ground meat. */
export function createClusterShape(sphereCount: number): Shape {
  return ({ radiusX, radiusY }, random) => {
    const sphereRadius = 1.3 / Math.sqrt(sphereCount);
    const spheres = Array.from({ length: sphereCount }, (_, index) => {
      const angle = 0.382 * FULL_TURN * index + random(-0.4, 0.4);
      const distance = (1 - sphereRadius) * Math.sqrt((index + 0.3) / sphereCount);
      const radius = sphereRadius * random(0.8, 1.15);
      const base = random(0.4, 0.55) - 0.5 * distance * distance;
      return { u: Math.cos(angle) * distance, v: Math.sin(angle) * distance, radius, base };
    });
    return {
      getInset: (x, y) => {
        let inset = -1;
        for (const { u, v, radius } of spheres) {
          inset = Math.max(inset, radius - getLength(x / radiusX - u, y / radiusY - v));
        }
        return inset * radiusY;
      },
      getProfile: (x, y) => {
        let profile = 0;
        for (const { u, v, radius, base } of spheres) {
          const depth = 1 - getLength(x / radiusX - u, y / radiusY - v) / radius;
          if (depth > 0) profile = Math.max(profile, base + radius * getDomeHeight(depth));
        }
        return profile;
      },
    };
  };
}

/** A crown of buds at +x on a stalk at -x. */
export const FLORET: Shape = ({ radiusX, radiusY }, random) => {
  const crownX = 0.36 * radiusX;
  const crown = createClusterShape(13)({ radiusX: 0.66 * radiusX, radiusY }, random);
  const getStalkInset = (x: number, y: number): number => {
    const halfWidth = radiusY * (0.2 + 0.42 * (1 + x / radiusX) ** 2);
    return Math.min(halfWidth - Math.abs(y), x + 0.92 * radiusX, 0.1 * radiusX - x);
  };
  return {
    getInset: (x, y) => Math.max(crown.getInset(x - crownX, y), getStalkInset(x, y)),
    getProfile: (x, y) =>
      Math.max(
        0.15 + (crown.getProfile?.(x - crownX, y) ?? 0),
        0.25 + 0.22 * getDomeHeight(getStalkInset(x, y) / 14),
      ),
  };
};
