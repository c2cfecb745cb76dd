import { damaged } from './layout.js';

/** Appends 32-bit integers in as few bytes as each needs, seven bits to a byte. */
export class VarintWriter {
  #bytes = new Uint8Array(1024);
  #length = 0;

  unsigned(value) {
    if (this.#length + 5 > this.#bytes.length) {
      const grown = new Uint8Array(this.#bytes.length * 2);
      grown.set(this.#bytes);
      this.#bytes = grown;
    }
    let rest = value >>> 0;
    for (; rest > 0x7f; rest >>>= 7) this.#bytes[this.#length++] = rest | 0x80;
    this.#bytes[this.#length++] = rest;
  }

  signed(value) {
    this.unsigned((value << 1) ^ (value >> 31));
  }

  get bytes() {
    return this.#bytes.subarray(0, this.#length);
  }
}

export class VarintReader {
  constructor(bytes, offset = 0) {
    this.bytes = bytes;
    this.offset = offset;
  }

  get remaining() {
    return this.bytes.length - this.offset;
  }

  unsigned() {
    let value = 0;
    for (let shift = 0; shift < 35 && this.offset < this.bytes.length; shift += 7) {
      const byte = this.bytes[this.offset++];
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value >>> 0;
    }
    throw damaged('a number is incomplete');
  }

  signed() {
    const value = this.unsigned();
    return (value >>> 1) ^ -(value & 1);
  }

  /** A number of items still to come. Each takes room, so the file's size bounds any allocation. */
  count(bytesEach) {
    return this.expect(this.unsigned(), bytesEach);
  }

  expect(count, bytesEach) {
    if (count * bytesEach > this.remaining) throw damaged('it lists more than it holds');
    return count;
  }
}

export function checkIndex(index, length) {
  if (index < 0 || index >= length) throw damaged('it refers to something that it does not hold');
  return index;
}
