import { ModelError } from '../errors.js';
import { ValueReader } from './stepValues.js';

const [QUOTE, OPEN, HASH, SLASH, STAR, SEMICOLON, EQUALS, ZERO, NINE] = [..."'(#/*;=09"].map((character) =>
  character.charCodeAt(0),
);
// Each line takes these slots of #lines.
const [ID, TYPE, START, VALUES, END, SLOTS] = [0, 1, 2, 3, 4, 5];
const NO_VALUES = Object.freeze([]);

/**
 * An index over the lines of an IFC file, whose values are read on demand. Properties are most of
 * a steel model, and reading them here is several times faster than fetching each from web-ifc.
 */
export class StepFile {
  /** The header's entries by name, such as FILE_SCHEMA. */
  header = {};
  #bytes;
  #reader;
  #lines = new Uint32Array(1024 * SLOTS);
  #count = 0;
  #typeNames = [];
  #slots;

  constructor(bytes) {
    this.#bytes = bytes;
    this.#reader = new ValueReader(bytes);
    this.#scan();
    // An open hash table from id to line. Ids are mostly consecutive, but need not be.
    this.#slots = new Uint32Array(2 ** Math.ceil(Math.log2(this.#count * 2 + 2)));
    for (let line = 0; line < this.#count; line++)
      this.#slots[this.#slotOf(this.#lines[line * SLOTS])] = line + 1;
  }

  /** The entity's name in capitals, or undefined if there is no such line. */
  typeOf(id) {
    const at = this.#locate(id);
    return at < 0 ? undefined : this.#typeNames[this.#lines[at + TYPE]];
  }

  /** The line's attributes; none if there is no such line. Text before attribute `from` is left out. */
  valuesOf(id, from) {
    const at = this.#locate(id);
    return at < 0 ? NO_VALUES : this.#reader.listAt(this.#lines[at + VALUES], from);
  }

  /** The ids of the lines of a type, or of the types that pass a test, in the file's order. */
  idsOf(type) {
    const wanted = this.#typeNames.map(typeof type === 'string' ? (name) => name === type : type);
    const ids = [];
    if (!wanted.includes(true)) return ids;
    for (let at = 0; at < this.#count * SLOTS; at += SLOTS) {
      if (wanted[this.#lines[at + TYPE]]) ids.push(this.#lines[at + ID]);
    }
    return ids;
  }

  /** A file of its own, with only these lines and all that they refer to. */
  extract(ids, schema) {
    const bytes = this.#bytes;
    const lines = this.#lines;
    const kept = new Uint8Array(this.#count);
    let length = 0;
    for (const pending = [...ids]; pending.length > 0;) {
      const line = this.#locate(pending.pop());
      if (line < 0 || kept[line / SLOTS]) continue;
      kept[line / SLOTS] = 1;
      length += lines[line + END] - lines[line + START];
      for (let at = lines[line + VALUES], end = lines[line + END]; at < end; at++) {
        if (bytes[at] !== HASH) continue;
        let id = 0;
        for (; bytes[at + 1] >= ZERO && bytes[at + 1] <= NINE; at++) id = id * 10 + (bytes[at + 1] - ZERO);
        pending.push(id);
      }
    }
    const head = `ISO-10303-21;HEADER;FILE_SCHEMA(('${schema}'));ENDSEC;DATA;`;
    const tail = 'ENDSEC;END-ISO-10303-21;';
    const file = Buffer.allocUnsafe(head.length + length + tail.length);
    let filled = file.write(head);
    for (let line = 0; line < this.#count; line++) {
      if (!kept[line]) continue;
      for (let at = lines[line * SLOTS + START], end = lines[line * SLOTS + END]; at < end; at++) {
        file[filled++] = bytes[at];
      }
    }
    file.write(tail, filled);
    return file;
  }

  #locate(id) {
    return typeof id === 'number' ? (this.#slots[this.#slotOf(id)] - 1) * SLOTS : -1;
  }

  #slotOf(id) {
    const mask = this.#slots.length - 1;
    let slot = id & mask;
    // Ids that run in step collide in long runs, which a stride that depends on the id leaves at once.
    const stride = (Math.imul(id, 0x9e3779b1) >>> 7) | 1;
    while (this.#slots[slot] !== 0 && this.#lines[(this.#slots[slot] - 1) * SLOTS] !== id) {
      slot = (slot + stride) & mask;
    }
    return slot;
  }

  #scan() {
    const bytes = this.#bytes;
    const typeByHash = new Map();
    let inData = false;
    let complete = false;
    for (let at = skipBlanks(bytes, 0); at < bytes.length; at = skipBlanks(bytes, at)) {
      const end = endOfStatement(bytes, at);
      if (end < 0) break;
      if (bytes[at] === HASH) {
        this.#addLine(at, end, typeByHash);
        complete = false;
      } else {
        const [word] = /^[\w-]*/.exec(bytes.latin1Slice(at, Math.min(end, at + 32)));
        if (word.startsWith('FILE_'))
          this.header[word] = this.#reader.listAt(skipBlanks(bytes, at + word.length));
        if (word === 'DATA') inData = true;
        if (word === 'ENDSEC' && inData) complete = true;
        if (word === 'END-ISO-10303-21') return;
      }
      at = end;
    }
    if (!complete) throw new ModelError('cut-off');
  }

  #addLine(start, end, typeByHash) {
    const bytes = this.#bytes;
    let at = start + 1;
    let id = 0;
    for (; bytes[at] >= ZERO && bytes[at] <= NINE; at++) id = id * 10 + (bytes[at] - ZERO);
    at = skipBlanks(bytes, at);
    if (bytes[at] !== EQUALS || id > 0xffffffff) throw unreadable(id);
    const nameStart = (at = skipBlanks(bytes, at + 1));
    let hash = 0;
    for (; bytes[at] >= ZERO && at < end - 1; at++) hash = (Math.imul(hash, 131) + bytes[at]) & 0x3fffffff;
    let type = typeByHash.get(hash);
    if (type === undefined) {
      type = this.#typeNames.push(bytes.latin1Slice(nameStart, at).toUpperCase()) - 1;
      typeByHash.set(hash, type);
    }
    at = skipBlanks(bytes, at);
    if (bytes[at] !== OPEN) throw unreadable(id);

    const line = this.#count++ * SLOTS;
    if (line === this.#lines.length) {
      const grown = new Uint32Array(line * 2);
      grown.set(this.#lines);
      this.#lines = grown;
    }
    this.#lines[line + ID] = id;
    this.#lines[line + TYPE] = type;
    this.#lines[line + START] = start;
    this.#lines[line + VALUES] = at;
    this.#lines[line + END] = end;
  }
}

const unreadable = (id) => new ModelError('damaged', { detail: `entity #${id} cannot be read` });

function endOfComment(bytes, start) {
  const end = bytes.indexOf('*/', start + 2);
  return end < 0 ? bytes.length : end + 2;
}

function skipBlanks(bytes, start) {
  let at = start;
  while (at < bytes.length) {
    if (bytes[at] <= 32) at++;
    else if (bytes[at] === SLASH && bytes[at + 1] === STAR) at = endOfComment(bytes, at);
    else break;
  }
  return at;
}

/** The offset after the statement's semicolon, or -1 if it has none. */
function endOfStatement(bytes, start) {
  const { length } = bytes;
  for (let at = start; at < length; at++) {
    const byte = bytes[at];
    if (byte === SEMICOLON) return at + 1;
    if (byte === QUOTE) for (at++; at < length && bytes[at] !== QUOTE;) at++;
    else if (byte === SLASH && bytes[at + 1] === STAR) at = endOfComment(bytes, at) - 1;
  }
  return -1;
}

/** An attribute that should be a list, as one. */
export const asList = (value) => (Array.isArray(value) ? value : NO_VALUES);

/** An attribute that should be text, as text that is safe to store and compare; null if it is blank. */
export function asText(value) {
  if (typeof value !== 'string') return null;
  if (/^[ -~]{0,200}$/.test(value)) return value.trim() || null;
  return (
    value
      .normalize()
      .replace(/\p{Cc}+/gu, ' ')
      .trim()
      .slice(0, 200)
      .toWellFormed() || null
  );
}
