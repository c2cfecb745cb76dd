import { REST_PIXELS } from './scene/detail.js';

/** Detail for frames in motion, from the finest to the coarsest. `pixels` is the cell size. */
export const MOTION_DETAILS = [
  { pixels: REST_PIXELS * 1.01 },
  { pixels: REST_PIXELS * 2 },
  { pixels: REST_PIXELS * 4, plain: true },
];
const SETTLE_MS = 140;
const SMOOTH_MS = 20;
const SLOW_MS = 30;
const FRAMES_TO_JUDGE = 8;

/**
 * Asks for a frame only when something has changed. While the camera moves, detail follows what the
 * device keeps up with; once it stops, one frame is drawn in full.
 */
export class FrameLoop {
  #request = 0;
  #moved = false;
  #settleTimer = 0;
  #level = 1;
  #lastAt = 0;
  #intervals = [];

  constructor({ rig, draw, onRest }) {
    Object.assign(this, { rig, draw, onRest });
  }

  get isBusy() {
    return this.#request !== 0 || this.#settleTimer !== 0;
  }

  invalidate() {
    this.#request ||= requestAnimationFrame((now) => this.#frame(now));
  }

  cameraMoved() {
    this.#moved = true;
    this.invalidate();
  }

  /** Draws without waiting for the display, in place of any frame that was due. */
  drawNow(detail) {
    cancelAnimationFrame(this.#request);
    clearTimeout(this.#settleTimer);
    this.#request = this.#settleTimer = 0;
    this.draw(detail);
  }

  #frame(now) {
    const wasAnimating = this.rig.isAnimating;
    this.rig.step(now);
    const moving = wasAnimating ? this.rig.isAnimating : this.#moved;
    this.#moved = false;
    if (moving) this.#judge(now);
    else this.#lastAt = 0;
    this.drawNow(moving ? MOTION_DETAILS[this.#level] : { pixels: REST_PIXELS });
    if (this.rig.isAnimating) this.invalidate();
    else if (moving) this.#settleTimer = setTimeout(() => this.invalidate(), SETTLE_MS);
    else this.onRest();
  }

  #judge(now) {
    if (this.#lastAt) this.#intervals.push(now - this.#lastAt);
    this.#lastAt = now;
    if (this.#intervals.length < FRAMES_TO_JUDGE) return;
    const sorted = this.#intervals.splice(0).sort((a, b) => a - b);
    if (sorted[FRAMES_TO_JUDGE / 2] > SLOW_MS)
      this.#level = Math.min(MOTION_DETAILS.length - 1, this.#level + 1);
    else if (sorted.at(-1) < SMOOTH_MS) this.#level = Math.max(0, this.#level - 1);
  }
}
