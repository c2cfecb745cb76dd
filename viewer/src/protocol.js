// What the app and the 3D page agree on. docs/viewer.md lists the messages.

/** How a class of members is drawn. Higher layers are drawn over lower ones. */
export const LAYER = { hidden: 0, ghost: 1, solid: 2, selected: 3 };

// Printable, so that JSON escapes almost none of them.
const FIRST_CODE = 48;
const ARGUMENTS_PER_CALL = 8192;

/** Small numbers, indexed by member serial, as text of one character each. */
export function packBySerial(values) {
  const codes = Uint16Array.from(values, (value) => value + FIRST_CODE);
  let text = '';
  for (let at = 0; at < codes.length; at += ARGUMENTS_PER_CALL) {
    text += String.fromCharCode.apply(null, codes.subarray(at, at + ARGUMENTS_PER_CALL));
  }
  return text;
}

/** A serial past the end reads as 0. */
export const valueAtSerial = (text, serial) =>
  serial < text.length ? text.charCodeAt(serial) - FIRST_CODE : 0;
