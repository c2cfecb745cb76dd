import { MEMBER_COLUMNS } from '@portal/rules/production/feed.js';
import { fileStore } from '../../libs/fileStore';
import { projectPlace } from '../personal';

// A project is two files. `members` holds them all, in order, and is rarely rewritten. `head` is small:
// the project, its shipments, and the members changed since `members` was written at `baseVersion`.
const FORMAT = `1 ${MEMBER_COLUMNS}`;

// Rows copied from one template share a shape, which keeps them small and quick to read.
const BLANK = JSON.parse(
  JSON.stringify(
    Object.fromEntries([...MEMBER_COLUMNS, 'pieceNo', 'pieceCount'].map((name) => [name, null])),
  ),
);

/** Each distinct value is written once, with a number for each row. */
function packColumn(members, name) {
  const codeOf = new Map();
  const codes = members.map(({ [name]: value }) => {
    if (!codeOf.has(value)) codeOf.set(value, codeOf.size);
    return codeOf.get(value);
  });
  return { values: [...codeOf.keys()], codes: codeOf.size < members.length ? codes : undefined };
}

function unpack({ count, columns }) {
  const members = Array.from({ length: count }, () => ({ ...BLANK }));
  for (const name of MEMBER_COLUMNS) {
    const { values, codes } = columns[name];
    for (let row = 0; row < count; row += 1) members[row][name] = values[codes ? codes[row] : row];
  }
  return members;
}

export function projectFile(userId, projectId) {
  const pathOf = (name) => `${projectPlace(userId, projectId)}/${name}.json`;
  const write = (name, content) =>
    fileStore.writeText(pathOf(name), JSON.stringify({ ...content, format: FORMAT }));
  // A file that cannot be read is as good as none: the project is fetched afresh.
  const read = (name) =>
    fileStore
      .readText(pathOf(name))
      .then(JSON.parse)
      .then((content) => (content?.format === FORMAT ? content : null))
      .catch(() => null);

  return {
    readHead: () => read('head'),
    writeHead: (head) => write('head', head),

    /** Null unless the file fits `head`; a crash or another tab may have left one that does not. */
    async readMembers(head) {
      const base = await read('members');
      const fits = base?.epoch === head.epoch && base.version >= head.baseVersion;
      return fits ? unpack(base) : null;
    },

    writeMembers({ epoch, version }, members) {
      const columns = Object.fromEntries(MEMBER_COLUMNS.map((name) => [name, packColumn(members, name)]));
      return write('members', { epoch, version, count: members.length, columns });
    },
  };
}
