import { clamp } from 'three/src/math/MathUtils.js';
import { CELLS_TO_SHOW } from './sortParts.js';
import { FITTING_METRES } from './Scene.js';
import { FINEST_CELL } from './simplify.js';

/** The largest lattice cell, in device pixels, with which the picture still matches the full geometry. */
export const REST_PIXELS = 2;

const DEPTH_RATIO_TO_SPLIT = 1.7;
const PARTS_TO_TRIM = 1500;
/** Below this fullness, cells shrink in step with it, but to no less than a share of their size. */
const SPARSE = { fullness: 0.036, leastShare: 0.4 };
const MOST_PARTS = 30_000;

/** Cells come in steps, so that a mesh serves a range of distances. In motion the steps are wider. */
function cellWithin(metres, stepsPerDoubling) {
  const steps = Math.floor(Math.log2(metres / FINEST_CELL) * stepsPerDoubling);
  return FINEST_CELL * 2 ** (Math.max(0, steps) / stepsPerDoubling);
}

export const cellFor = (view, box, pixels) =>
  cellWithin(view.nearestDepth(box) * view.metresPerPixel * pixels, pixels > REST_PIXELS ? 1 : 2);

/**
 * The runs of parts in view, nearest first, each with the cell size to draw it at.
 * With `full`, nothing is too small.
 */
export function chooseDetail(scene, view, { pixels: asked, full }, section) {
  // A sparse model covers few pixels, so each detail is a larger share of its picture.
  const share = clamp(scene.fullness / SPARSE.fullness, SPARSE.leastShare, 1);
  const pixels = asked === REST_PIXELS ? asked * share : asked;
  const chosen = [];
  const tooSmall = (longest, box) => !full && longest < cellFor(view, box, pixels) * CELLS_TO_SHOW;

  function visit(node, longest) {
    const { box, parts } = node;
    if (parts.length === 0 || !view.frustum.intersectsBox(box) || section?.removes(box)) return;
    if (tooSmall(longest, box)) return;
    const depth = view.nearestDepth(box);
    const uneven = view.farthestDepth(box) > depth * DEPTH_RATIO_TO_SPLIT;
    const wasteful = parts.length > (view.contains(box) ? MOST_PARTS : PARTS_TO_TRIM);
    if (!node.isLeaf && (uneven || wasteful)) node.children.forEach((child) => visit(child, longest));
    else chosen.push({ node, depth, cell: cellFor(view, box, pixels) });
  }

  visit(scene.frame, Infinity);
  if (!tooSmall(FITTING_METRES, scene.bounds)) visit(scene.fittings, FITTING_METRES);
  return chosen.sort((a, b) => a.depth - b.depth);
}
