import { Vector3 } from 'three/src/math/Vector3.js';
import { poseLookingAt } from './camera/pose.js';
import { MOTION_DETAILS } from './FrameLoop.js';
import { REST_PIXELS } from './scene/detail.js';

const DETAILS = {
  rest: { pixels: REST_PIXELS },
  moving: MOTION_DETAILS.at(-1),
  full: { pixels: REST_PIXELS, full: true },
  // Too coarse for anyone, to show that the comparison with the full geometry can fail.
  crude: { pixels: 32 },
};

/** What tests and benchmarks use to drive the page frame by frame. Points are relative to the model's origin. */
export const probeOf = (viewer) => ({
  lookAt: (camera) => viewer.rig.jumpTo(poseLookingAt(camera)),
  /** Draws at once: 'rest', 'moving' as on a device that cannot keep up, or the 'full' geometry. */
  draw: (detail = 'rest') => viewer.loop.drawNow(DETAILS[detail]),
  pick: (x, y, radius) => viewer.pickAt({ x, y }, radius)?.serial ?? null,
  project: (point) => viewer.view.project(new Vector3(...point)),
  /** Where the middle of a member's main part shows. */
  locate(serial) {
    const { boxes, mainParts, serials } = viewer.scene;
    return viewer.view.project(new Vector3().fromArray(boxes, mainParts[serials.indexOf(serial)] * 6));
  },
  state: () => ({
    pose: viewer.rig.pose,
    framesDrawn: viewer.framesDrawn,
    busy: viewer.loop.isBusy,
  }),
});
