/** The detector's fields. Which one is the user's right eye depends on whether the image is mirrored. */
export const EYE_FIELDS = ['leftEyeOpenProbability', 'rightEyeOpenProbability'] as const;
export type EyeField = (typeof EYE_FIELDS)[number];
export type EyeProbabilities = Record<EyeField, number>;

/** Everything that the app learns from one camera frame. */
export interface EyeSample {
  /** Milliseconds on a monotonic clock. */
  time: number;
  /** Null if the frame has no face or the detector could not classify both eyes. */
  probabilities: EyeProbabilities | null;
}

interface DetectedFace extends Partial<EyeProbabilities> {
  bounds: { width: number; height: number };
}

/** An unclassified eye is `undefined` on Android and negative on iOS. */
function isProbability(value: number | undefined): value is number {
  return value !== undefined && value >= 0 && value <= 1;
}

function getArea({ bounds }: DetectedFace): number {
  return bounds.width * bounds.height;
}

/** Returns the probabilities of the largest of `faces`, which is the nearest to the camera. */
export function selectEyeProbabilities(faces: DetectedFace[]): EyeProbabilities | null {
  const [face] = [...faces].sort((first, second) => getArea(second) - getArea(first));
  if (!face) return null;
  const { leftEyeOpenProbability, rightEyeOpenProbability } = face;
  return isProbability(leftEyeOpenProbability) && isProbability(rightEyeOpenProbability)
    ? { leftEyeOpenProbability, rightEyeOpenProbability }
    : null;
}

export function getOppositeField(field: EyeField): EyeField {
  return field === 'leftEyeOpenProbability' ? 'rightEyeOpenProbability' : 'leftEyeOpenProbability';
}
