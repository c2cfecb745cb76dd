/** A part shorter than this many cells is left out, unless it is its member's main part. */
export const CELLS_TO_SHOW = 1.25;
/** A part narrower than this many cells is a ribbon. */
export const CELLS_FOR_MESH = 2;
const CELLS_TO_COVER = 24;

/** Which parts are drawn as meshes at this cell size, which as ribbons, and the members that they belong to. */
export function sortParts(scene, list, cell, full) {
  const { parts, shapes, boxes } = scene;
  const broad = [];
  const sorted = new Uint32Array(list.length);
  const members = new Uint32Array(list.length);
  let meshed = 0;
  let thin = list.length;
  let shown = 0;
  for (let i = 0; i < list.length; i++) {
    const part = list[i];
    const { length, width } = shapes[parts.shape[part]];
    if (width >= cell * CELLS_TO_COVER) broad.push(part);
    else if (full || width >= cell * CELLS_FOR_MESH) sorted[meshed++] = part;
    else if (length >= cell * CELLS_TO_SHOW || scene.isMain(part)) sorted[--thin] = part;
    else continue;
    if (shown === 0 || members[shown - 1] !== parts.member[part]) members[shown++] = parts.member[part];
  }
  // A model is mostly seen from above, and a pixel that is already covered costs less.
  sorted.copyWithin(broad.length, 0, meshed);
  sorted.set(broad.sort((a, b) => boxes[b * 6 + 2] - boxes[a * 6 + 2]));
  return {
    meshed: sorted.subarray(0, broad.length + meshed),
    thin: sorted.subarray(thin),
    members: members.slice(0, shown),
  };
}
