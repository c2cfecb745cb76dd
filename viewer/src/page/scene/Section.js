const AXES = { x: 0, y: 1, z: 2 };
const MARGIN_METRES = 0.01;

/** A plane across one axis of the model. What lies beyond it is cut away. */
export class Section {
  /** `at` runs from 0 to 1 across `box`. The low side is kept, or the high side when `flipped`. */
  constructor({ axis, at, flipped }, box) {
    this.axis = AXES[axis];
    this.sign = flipped ? -1 : 1;
    const low = box.min.getComponent(this.axis) - MARGIN_METRES;
    const high = box.max.getComponent(this.axis) + MARGIN_METRES;
    this.offset = low + (high - low) * at;
    this.plane = [0, 0, 0, -this.sign * this.offset];
    this.plane[this.axis] = this.sign;
  }

  cuts(point) {
    return (point.getComponent(this.axis) - this.offset) * this.sign > 0;
  }

  removes(box) {
    return this.cuts(box.min) && this.cuts(box.max);
  }
}
