import { centreOf, emptyBox, growBox, sizeOf } from './transforms.js';

const LEAF_SIZE = 8;

/** Returns a function that gives the index of the box nearest to the centre of another box. */
export function nearestFinder(boxes) {
  const root = buildTree(boxes.map((box, index) => ({ box, index, centre: centreOf(box) })));
  return (box) => {
    const point = centreOf(box);
    let best = { distance: Infinity, index: 0 };
    const search = (node) => {
      const distance = distanceTo(node.box, point);
      if (distance >= best.distance) return;
      if (!node.children) best = { distance, index: node.index };
      else if (node.children.length !== 2) node.children.forEach(search);
      else
        node.children.toSorted((a, b) => distanceTo(a.box, point) - distanceTo(b.box, point)).forEach(search);
    };
    search(root);
    return best.index;
  };
}

function buildTree(leaves) {
  const box = leaves.reduce((all, leaf) => growBox(all, leaf.box), emptyBox());
  if (leaves.length <= LEAF_SIZE) return { box, children: leaves };
  const size = sizeOf(box);
  const axis = size.indexOf(Math.max(...size));
  leaves.sort((a, b) => a.centre[axis] - b.centre[axis]);
  const half = leaves.length >> 1;
  return { box, children: [buildTree(leaves.slice(0, half)), buildTree(leaves.slice(half))] };
}

function distanceTo(box, point) {
  let squared = 0;
  for (let axis = 0; axis < 3; axis++)
    squared += Math.max(box[axis] - point[axis], 0, point[axis] - box[axis + 3]) ** 2;
  return squared;
}
