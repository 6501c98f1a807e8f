import { createRandom, type Random } from '../../random/random.ts';
import type { EyeSample } from '../eye-sample.ts';
import type { Eye } from '../wink-detector.ts';
import { createSample, type Pose } from './eye-samples.ts';

const OPEN_PROBABILITY = 0.95;
const CLOSED_PROBABILITY = 0.05;
const NOISE_DEVIATION = 0.05;
const DROPPED_FRAME_RATE = 0.05;
const EYELID_TRANSITION_MS = 40;

interface Closure {
  startMs: number;
  /** Duration at `probability`, without the transitions. */
  durationMs: number;
  probability?: number;
}

function getEyeProbability(closure: Closure | null, elapsedMs: number) {
  if (!closure) return OPEN_PROBABILITY;
  const { startMs, durationMs, probability = CLOSED_PROBABILITY } = closure;
  const endMs = startMs + durationMs + 2 * EYELID_TRANSITION_MS;
  const progress = Math.min(elapsedMs - startMs, endMs - elapsedMs) / EYELID_TRANSITION_MS;
  return OPEN_PROBABILITY + (probability - OPEN_PROBABILITY) * clampToUnitRange(progress);
}

function clampToUnitRange(value: number) {
  return Math.min(1, Math.max(0, value));
}

/** Generates seeded eye samples with Gaussian noise and dropped frames. */
export class SyntheticTrace {
  readonly samples: EyeSample[] = [];
  time = 0;
  private frameIndex = 0;
  private readonly frameIntervalMs: number;
  private readonly random: Random;

  constructor({ frameRate, seed }: { frameRate: number; seed: number }) {
    this.frameIntervalMs = 1000 / frameRate;
    this.random = createRandom(seed);
  }

  getRandom(min = 0, max = 1) {
    return min + this.random() * (max - min);
  }

  addOpenEyes() {
    this.addSegment(this.getRandom(1000, 4000), () => [OPEN_PROBABILITY, OPEN_PROBABILITY]);
  }

  addWink(eye: Eye, durationMs: number) {
    const closure = { startMs: 0, durationMs };
    this.addClosures(eye === 'left' ? closure : null, eye === 'right' ? closure : null);
  }

  /** Adds a blink (80%), a squint (10%) or an absence of the face (10%). */
  addDistraction() {
    const choice = this.getRandom();
    if (choice < 0.8) this.addBlink();
    else if (choice < 0.9) this.addSquint();
    else this.addSegment(this.getRandom(200, 15_000), () => null);
  }

  /** The eyes close up to 60 ms apart, and independently reopen up to 60 ms apart. */
  private addBlink() {
    const durationMs = this.getRandom(120, 300);
    const closingOffsetMs = this.getRandom(-60, 60);
    const openingOffsetMs = this.getRandom(-60, 60);
    this.addClosures(
      { startMs: 60, durationMs },
      { startMs: 60 + closingOffsetMs, durationMs: durationMs - closingOffsetMs + openingOffsetMs },
    );
  }

  /** Both eyes narrow to between 0.15 and 0.7, at most 0.2 apart. */
  private addSquint() {
    const closure = { startMs: 0, durationMs: this.getRandom(500, 3000) };
    const probability = this.getRandom(0.25, 0.6);
    const asymmetry = this.getRandom(-0.1, 0.1);
    this.addClosures(
      { ...closure, probability: probability + asymmetry },
      { ...closure, probability: probability - asymmetry },
    );
  }

  private addClosures(left: Closure | null, right: Closure | null) {
    const endMs = Math.max(
      ...[left, right].map((closure) => (closure ? closure.startMs + closure.durationMs : 0)),
    );
    this.addSegment(endMs + 2 * EYELID_TRANSITION_MS, (elapsedMs) => [
      getEyeProbability(left, elapsedMs),
      getEyeProbability(right, elapsedMs),
    ]);
  }

  private addSegment(durationMs: number, getPose: (elapsedMs: number) => Pose) {
    const startTime = this.time;
    this.time += durationMs;
    for (; this.frameIndex * this.frameIntervalMs < this.time; this.frameIndex += 1) {
      if (this.getRandom() < DROPPED_FRAME_RATE) continue;
      const frameTime = this.frameIndex * this.frameIntervalMs;
      const pose = getPose(frameTime - startTime);
      this.samples.push(
        createSample(frameTime, pose && [this.addNoise(pose[0]), this.addNoise(pose[1])]),
      );
    }
  }

  /** Uses the Box-Muller transform. */
  private addNoise(probability: number) {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getRandom()));
    return clampToUnitRange(
      probability + NOISE_DEVIATION * radius * Math.cos(this.getRandom(0, 2 * Math.PI)),
    );
  }
}
