import { clamp, smootherstep } from 'three/src/math/MathUtils.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { NORMAL_LENS, VIEWS, between, focusOn, orbit, pan, zoom } from './pose.js';

const RADIANS_PER_PIXEL = 0.007;
const FLIGHT_MS = 480;
const COAST_MS = 240;
/** Pixels a millisecond under which coasting ends. */
const STILL = 0.02;
const NEAREST_SPAN = 0.12;

/** Moves the camera: by hand, coasting after a flick, or flying to a pose. */
export class Rig {
  pose = { ...VIEWS.home, target: [0, 0, 0], span: 10 };
  widestSpan = Infinity;
  #pivot = new Vector3();
  #animation = null;
  #flight = null;
  #changed;
  #heightOf;

  constructor({ onChange, heightOf }) {
    this.#changed = onChange;
    this.#heightOf = heightOf;
  }

  get isAnimating() {
    return this.#animation !== null;
  }

  get isFlying() {
    return this.isAnimating && this.#animation === this.#flight;
  }

  /** Advances a flight or a coast to the time `now`. */
  step(now) {
    if (this.#animation && !this.#animation(now)) this.#animation = null;
  }

  stop() {
    if (!this.#animation) return;
    this.#animation = null;
    this.#changed();
  }

  jumpTo(pose) {
    this.#animation = null;
    this.pose = pose;
  }

  flyTo(pose) {
    const from = this.pose;
    const start = performance.now();
    const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : FLIGHT_MS;
    this.#animation = this.#flight = (now) => {
      const done = now >= start + duration;
      this.pose = done
        ? pose
        : between(from, pose, smootherstep(now, start - duration / 8, start + duration));
      return !done;
    };
    this.#changed();
  }

  /** The moves that follow turn and zoom about this point. */
  holdAt(point) {
    this.#animation = null;
    this.#pivot = point;
    this.pose = focusOn(this.pose, point);
  }

  turn(dx, dy) {
    const pose = orbit(this.pose, this.#pivot, -dx * RADIANS_PER_PIXEL, dy * RADIANS_PER_PIXEL);
    // Turning away from a plan or an elevation brings perspective back.
    pose.lens = Math.min(NORMAL_LENS, pose.lens + Math.hypot(dx, dy) * RADIANS_PER_PIXEL * 0.6);
    this.#move(pose);
  }

  slide(dx, dy) {
    const height = this.#heightOf();
    this.#move(pan(this.pose, dx / height, dy / height));
  }

  scale(factor) {
    const { span } = this.pose;
    const next = clamp(span * factor, Math.min(span, NEAREST_SPAN), Math.max(span, this.widestSpan));
    this.#move(zoom(this.pose, this.#pivot, next / span));
  }

  /** Keeps up a 'turn' or a 'slide' that was let go at this speed, in pixels a millisecond. */
  coast(move, speedX, speedY) {
    const start = performance.now();
    let left = 1;
    this.#animation = (now) => {
      const remaining = Math.min(left, Math.exp((start - now) / COAST_MS));
      this[move](speedX * COAST_MS * (left - remaining), speedY * COAST_MS * (left - remaining));
      left = remaining;
      return Math.hypot(speedX, speedY) * left > STILL;
    };
    this.#changed();
  }

  #move(pose) {
    this.pose = pose;
    this.#changed();
  }
}
