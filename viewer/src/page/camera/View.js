import { Frustum } from 'three/src/math/Frustum.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Ray } from 'three/src/math/Ray.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { axesOf, distanceOf } from './pose.js';

const corner = new Vector3();

/** How far a box reaches along a direction. */
function reach({ min, max }, { x, y, z }) {
  return x * (x > 0 ? max.x : min.x) + y * (y > 0 ? max.y : min.y) + z * (z > 0 ? max.z : min.z);
}

/** A pose seen through a canvas: the matrices and measures of one frame. */
export class View {
  /** @param {{width: number, height: number, pixelRatio: number}} size  In CSS pixels. */
  constructor(pose, size, bounds) {
    Object.assign(this, axesOf(pose), { pose, size });
    this.forward = this.back.clone().negate();
    this.eye = new Vector3(...pose.target).addScaledVector(this.back, distanceOf(pose));
    /** The size of a device pixel, one metre from the eye. */
    this.metresPerPixel = (2 * pose.lens) / (size.height * size.pixelRatio);

    const wide = (pose.lens * size.width) / size.height;
    this.cornerCosine = 1 / Math.hypot(1, pose.lens, wide);
    this.near = Math.min(0.5, distanceOf(pose) / 20);
    this.near = this.nearestDepth(bounds);
    this.far = Math.max(this.farthestDepth(bounds), this.near + 1);

    const { near, far } = this;
    const toCamera = new Matrix4().makeBasis(this.right, this.up, this.back).setPosition(this.eye).invert();
    this.matrix = new Matrix4()
      .makePerspective(-wide * near, wide * near, pose.lens * near, -pose.lens * near, near, far)
      .multiply(toCamera);
    this.frustum = new Frustum().setFromProjectionMatrix(this.matrix);
  }

  /** No visible point of the box is nearer than this. */
  nearestDepth(box) {
    const depth = this.eye.dot(this.back) - reach(box, this.back);
    return Math.max(this.near, depth, box.distanceToPoint(this.eye) * this.cornerCosine);
  }

  farthestDepth(box) {
    return this.eye.dot(this.back) + reach(box, this.forward);
  }

  /** Whether the box lies within the four sides of the picture. */
  contains(box) {
    return this.frustum.planes.every(
      ({ normal, constant }, side) => side > 3 || reach(box, corner.copy(normal).negate()) <= constant,
    );
  }

  rayThrough(x, y) {
    const { width, height } = this.size;
    const scale = (2 * this.pose.lens) / height;
    const direction = this.forward
      .clone()
      .addScaledVector(this.right, (x - width / 2) * scale)
      .addScaledVector(this.up, (height / 2 - y) * scale);
    return new Ray(this.eye.clone(), direction.normalize());
  }

  /** Where a point shows, in CSS pixels. */
  project(point) {
    const { x, y } = corner.copy(point).applyMatrix4(this.matrix);
    return { x: ((x + 1) / 2) * this.size.width, y: ((1 - y) / 2) * this.size.height };
  }
}
