import { markOrderKey } from '../production/marks.js';

/** Two spellings name the same item or revision if they differ only in case, width or spacing. */
export const nameKey = (name) => name.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');

/** The same for a drawing number, in a form that sorts S-2 before S-10. */
export const drawingKey = (drawingNo) => markOrderKey(nameKey(drawingNo));

const REVISION = /^(.+?)(?:[\s_.(-]+rev(?:ision)?[\s_.-]*([a-z]{1,2}\d{0,2}|\d{1,3})\)?|[\s_]r(\d{1,2}))$/i;

/** What a file such as "S-101 Rev B.pdf" suggests. A bare ending is left alone: "S-101-A" may be a number. */
export function namesInFile(fileName) {
  const stem = fileName.replace(/\.pdf$/i, '').trim();
  const [, drawingNo = stem, label, number] = REVISION.exec(stem) ?? [];
  return { drawingNo, revision: label ?? number ?? '' };
}
