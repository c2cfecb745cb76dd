import { ModelError } from '../errors.js';

const [QUOTE, OPEN, CLOSE, COMMA, HASH, DOT, MINUS, PLUS, SLASH, STAR, DOLLAR, SEMICOLON, ZERO, NINE] = [
  ..."'(),#.-+/*$;09",
].map((character) => character.charCodeAt(0));
const MAX_DEPTH = 16;
const POWERS = Array.from({ length: 23 }, (_, n) => 10 ** n);

const ESCAPE = /''|\\\\|\\X([24])\\([0-9a-f]*)\\X0\\|\\X\\([0-9a-f]{2})|\\S\\(''|.)|\\P([A-I])\\|[\r\n]/gi;

/** Undoes the escapes of a STEP string. web-ifc's own decoder gives '' for lower-case hex. */
function decodeStepText(raw) {
  if (!/[\\'\r\n]/.test(raw)) return raw;
  let page = 1;
  return raw.replace(ESCAPE, (escape, width, hex, byte, shifted, pageLetter) => {
    if (width) {
      const codes = (hex.match(width === '2' ? /.{4}/g : /.{8}/g) ?? []).map((digits) =>
        parseInt(digits, 16),
      );
      return codes.map((code) => (code > 0x10ffff ? '\ufffd' : String.fromCodePoint(code))).join('');
    }
    if (byte) return String.fromCharCode(parseInt(byte, 16));
    if (shifted) {
      const code = shifted.charCodeAt(0) + 128;
      return page === 1
        ? String.fromCharCode(code)
        : new TextDecoder(`iso-8859-${page}`).decode(Uint8Array.of(code));
    }
    if (pageLetter) page = parseInt(pageLetter, 36) - 9;
    return escape.length === 2 ? escape[0] : '';
  });
}

/**
 * Reads a line's attributes. A reference becomes its number, an enumeration its name, `$` null,
 * and a typed value such as IFCLABEL('x') becomes { type, value }.
 */
export class ValueReader {
  #bytes;
  #at = 0;

  constructor(bytes) {
    this.#bytes = bytes;
  }

  /** The list that opens at `offset`. Making text is the slow part, so the first `skip` values get none. */
  listAt(offset, skip = 0) {
    this.#at = offset;
    return this.#list(0, skip);
  }

  #list(depth, skip) {
    const bytes = this.#bytes;
    const values = [];
    if (depth > MAX_DEPTH) throw this.#unreadable();
    for (this.#at++; ;) {
      const byte = bytes[this.#at];
      if (byte === COMMA || byte <= 32) this.#at++;
      else if (byte === CLOSE) break;
      else if (byte === HASH || byte === MINUS || byte === PLUS || (byte >= ZERO && byte <= NINE)) {
        values.push(this.#number());
      } else if (byte === QUOTE) values.push(this.#text(values.length < skip));
      else if (byte === OPEN) values.push(this.#list(depth + 1, 0));
      else if (byte === DOLLAR || byte === STAR) {
        values.push(null);
        this.#at++;
      } else if (byte === SLASH) this.#at = this.#find('*/', this.#at + 2) + 2;
      else if (byte === DOT && bytes[this.#at + 1] <= NINE) values.push(this.#number());
      else if (byte === DOT || byte === 0x22) {
        const end = this.#find(byte, this.#at + 1);
        values.push(bytes.latin1Slice(this.#at + 1, end));
        this.#at = end + 1;
      } else values.push(this.#typed(depth));
    }
    this.#at++;
    return values;
  }

  #number() {
    const bytes = this.#bytes;
    let at = this.#at;
    const sign = bytes[at] === MINUS ? -1 : 1;
    if (bytes[at] < DOT) at++;
    const start = at;
    let digits = 0;
    let decimals = 0;
    for (; bytes[at] >= ZERO && bytes[at] <= NINE; at++) digits = digits * 10 + (bytes[at] - ZERO);
    if (bytes[at] === DOT) {
      for (at++; bytes[at] >= ZERO && bytes[at] <= NINE; at++, decimals++)
        digits = digits * 10 + (bytes[at] - ZERO);
    }
    const hasExponent = (bytes[at] | 32) === 0x65;
    if (hasExponent) for (at += 2; bytes[at] >= ZERO && bytes[at] <= NINE;) at++;
    this.#at = at;
    if (hasExponent || decimals >= POWERS.length) return sign * Number(bytes.latin1Slice(start, at));
    return decimals === 0 ? sign * digits : (sign * digits) / POWERS[decimals];
  }

  #text(skipped) {
    const bytes = this.#bytes;
    const start = this.#at + 1;
    let end = start;
    for (; bytes[end] !== QUOTE || bytes[++end] === QUOTE; end++) {
      if (end >= bytes.length) throw this.#unreadable();
    }
    this.#at = end;
    return skipped ? null : decodeStepText(bytes.utf8Slice(start, end - 1));
  }

  #typed(depth) {
    const bytes = this.#bytes;
    const start = this.#at;
    for (; bytes[this.#at] !== OPEN; this.#at++) {
      const byte = bytes[this.#at];
      // Some exporters write a bare word, such as NaN or 1.#INF, where a number belongs.
      if (byte === COMMA || byte === CLOSE) return null;
      if (byte === SEMICOLON || byte === undefined) throw this.#unreadable();
    }
    const type = bytes.latin1Slice(start, this.#at);
    return { type, value: this.#list(depth + 1, 0)[0] };
  }

  #find(what, from) {
    const at = this.#bytes.indexOf(what, from);
    if (at < 0) throw this.#unreadable();
    return at;
  }

  #unreadable() {
    const line = this.#bytes.subarray(0, this.#at).reduce((count, byte) => count + (byte === 10), 1);
    return new ModelError('damaged', { detail: `line ${line} cannot be read` });
  }
}
