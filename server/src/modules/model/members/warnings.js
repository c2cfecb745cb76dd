const NAMED = 10;

const list = ({ count, marks }) =>
  marks.join(', ') + (count > marks.length ? ` and ${count - marks.length} more` : '');

const MESSAGES = {
  'not-drawn': (params) =>
    `No shape could be built for ${list(params)}. They count, but are not shown in 3D.`,
  'partly-drawn': (params) => `Some parts of ${list(params)} have no shape that could be built.`,
  'marks-missing': ({ count }) => `${count} members have no mark, and are named after their elements.`,
  'weights-estimated': ({ count }) => `The weights of ${count} members are estimated from their volume.`,
  'unreadable-text': (params) =>
    `The file's text is not valid in ${list(params)}. Export it again as Unicode.`,
  'repeated-ids': ({ count }) =>
    `${count} members share a GlobalId with another. Revisions match them by mark.`,
  'weight-unit': ({ property, factor }) =>
    `The unit of ${property} does not fit the size of the parts, so its values were multiplied by ${factor}.`,
  'far-away': ({ count }) => `${count} elements lie more than 20 km from the rest, and are not shown in 3D.`,
};

export const warning = (code, params) => ({ code, params, message: MESSAGES[code](params) });

/** One warning about these members, which names the first few; none if there are none. */
export function warnAbout(code, members) {
  if (members.length === 0) return [];
  return [warning(code, { count: members.length, marks: members.slice(0, NAMED).map(({ mark }) => mark) })];
}
