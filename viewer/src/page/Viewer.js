import { Vector3 } from 'three/src/math/Vector3.js';
import { CONTEXT_SERIAL } from '../format/layout.js';
import { LAYER } from '../protocol.js';
import { report } from './bridge.js';
import { fitParts } from './camera/fit.js';
import { VIEWS, distanceOf } from './camera/pose.js';
import { Rig } from './camera/Rig.js';
import { View } from './camera/View.js';
import { FrameLoop } from './FrameLoop.js';
import { Looks } from './Looks.js';
import { pick } from './scene/pick.js';
import { Scene } from './scene/Scene.js';
import { Section } from './scene/Section.js';

/** Half of a gloved fingertip, in CSS pixels. */
const TAP_RADIUS = 22;
const MOST_PIXEL_RATIO = 3;
const WIDEST_SPAN_IN_MODELS = 8;

/** What is shown and from where. It knows members by serial, and nothing of what their colours mean. */
export class Viewer {
  scene = null;
  /** Absent while there is no graphics context. */
  renderer = null;
  looks = new Looks();
  theme = { background: '#F1F3F7', ghost: '#D9DDE4', selection: '#F16733' };
  insets = { top: 0, right: 0, bottom: 0, left: 0 };
  cut = null;
  framesDrawn = 0;
  #reportedPose = null;
  #framed = null;

  constructor(canvas) {
    this.canvas = canvas;
    // Until the first frame, presenting it would only make the page wait for the driver.
    canvas.style.display = 'none';
    this.rig = new Rig({ onChange: () => this.loop.cameraMoved(), heightOf: () => this.size.height });
    this.loop = new FrameLoop({
      rig: this.rig,
      draw: (detail) => this.#draw(detail),
      onRest: () => this.#reportPose(),
    });
    this.measure();
  }

  measure() {
    const pixelRatio = Math.min(window.devicePixelRatio, MOST_PIXEL_RATIO);
    this.size = { width: window.innerWidth || 1, height: window.innerHeight || 1, pixelRatio };
    const [width, height] = [this.size.width, this.size.height].map((length) =>
      Math.round(length * pixelRatio),
    );
    if (this.canvas.width !== width) this.canvas.width = width;
    if (this.canvas.height !== height) this.canvas.height = height;
  }

  get view() {
    return new View(this.rig.pose, this.size, this.scene.bounds);
  }

  get section() {
    return this.cut && new Section(this.cut, this.scene.frame.box);
  }

  /** The middle of what the app's controls leave free. */
  get middle() {
    const { top, right, bottom, left } = this.insets;
    return { x: (left + this.size.width - right) / 2, y: (top + this.size.height - bottom) / 2 };
  }

  show(model, { pose }) {
    this.scene = new Scene(model);
    this.looks.setMembers(model.serials);
    this.rig.widestSpan = this.scene.bounds.getSize(new Vector3()).length() * WIDEST_SPAN_IN_MODELS;
    this.rig.jumpTo(pose ?? this.#poseFor([], VIEWS.home) ?? this.rig.pose);
  }

  /** Flies to these members, or else to all that is shown solid; from a named view, or from where it is. */
  frame({ serials, view }) {
    this.#framed = { serials, view };
    const pose = this.scene && this.#poseFor(serials, VIEWS[view] ?? this.rig.pose);
    if (pose) this.rig.flyTo(pose);
  }

  /** A panel that opens with a flight is measured just after it starts, so the flight is aimed again. */
  setInsets(insets) {
    Object.assign(this.insets, insets);
    if (this.rig.isFlying) this.frame(this.#framed);
  }

  /** The serial and the point under a place in the picture, or within `radius` of it. */
  pickAt({ x, y }, radius = TAP_RADIUS, { context = false } = {}) {
    if (!this.scene) return null;
    const { view, looks, scene, section } = this;
    const counts = (member) => context || scene.serials[member] !== CONTEXT_SERIAL;
    const hit = pick(scene, view.rayThrough(x, y), {
      // A tap goes through a bolt to the member that it sits on.
      layerOf: (member) => (counts(member) ? looks.layerOf(member) : LAYER.hidden),
      section,
      spread: radius * view.metresPerPixel * this.size.pixelRatio,
    });
    return hit && { serial: scene.serials[hit.member], point: hit.point };
  }

  /** The point that a move starting here turns or zooms about. */
  pivotAt(place, move) {
    const touched = this.pickAt(place, TAP_RADIUS, { context: true });
    if (touched) return touched.point;
    if (!this.scene) return new Vector3(...this.rig.pose.target);
    const { view, middle } = this;
    if (move === 'turn' && view.contains(this.scene.frame.box))
      return this.scene.frame.box.getCenter(new Vector3());
    const { x, y } = move === 'turn' ? middle : place;
    const ray = view.rayThrough(x, y);
    return ray.at(distanceOf(view.pose) / ray.direction.dot(view.forward), new Vector3());
  }

  tap(place, gesture) {
    const serial = this.pickAt(place)?.serial ?? null;
    report({ type: 'tap', serial, gesture });
    if (gesture === 'double') this.frame({ serials: serial && [serial] });
  }

  #poseFor(serials, angle) {
    const { scene, looks } = this;
    const wanted = new Set(serials);
    const inFrame = (layer) =>
      scene.frame.parts.filter((part) => looks.layerOf(scene.parts.member[part]) >= layer);
    const choices = [
      () => (wanted.size > 0 ? scene.partsOf((member) => wanted.has(scene.serials[member])) : []),
      () => inFrame(LAYER.solid),
      () => scene.frame.parts,
    ];
    for (const choose of choices) {
      const parts = choose();
      if (parts.length > 0) return fitParts(scene.boxes, parts, angle, this.size, this.insets);
    }
    return null;
  }

  #draw(detail) {
    if (!this.scene || !this.renderer || this.renderer.gl.isContextLost()) return;
    const { scene, view, looks, section, theme } = this;
    this.renderer.draw({ scene, view, looks, section, theme, detail });
    if (this.framesDrawn++ === 0) this.canvas.style.display = '';
  }

  #reportPose() {
    if (!this.scene || this.rig.pose === this.#reportedPose) return;
    this.#reportedPose = this.rig.pose;
    report({ type: 'camera', pose: this.rig.pose });
  }
}
