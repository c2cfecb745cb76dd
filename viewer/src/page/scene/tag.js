/**
 * Every vertex carries a tag. From its lowest bit it holds the member index (20 bits), the part's width
 * (8 bits, in eighths of a doubling from 1 mm), the world axis that the part runs along (2 bits), and
 * whether it is its member's main part.
 */
export const TAG = { widthShift: 20, axisShift: 28, mainShift: 30 };

export function tagOf(scene, part) {
  const { parts, rotations } = scene;
  const { width, longAxis } = scene.shapes[parts.shape[part]];
  const r = parts.rotation[part] * 9 + longAxis * 3;
  const x = Math.abs(rotations[r]);
  const y = Math.abs(rotations[r + 1]);
  const z = Math.abs(rotations[r + 2]);
  const along = z > x && z > y ? 2 : Number(y > x);
  const widthCode = Math.round(8 * Math.log2(Math.max(1, width * 1000)));
  return (
    parts.member[part] |
    (widthCode << TAG.widthShift) |
    (along << TAG.axisShift) |
    (scene.isMain(part) << TAG.mainShift)
  );
}
