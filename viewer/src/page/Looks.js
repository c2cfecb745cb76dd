import { FASTENERS_INDEX, SURROUNDINGS_INDEX } from '../format/layout.js';
import { LAYER, valueAtSerial } from '../protocol.js';

export const LOOKS_WIDTH = 1024;

/** '#rrggbb' as three numbers from 0 to 255. */
export const channelsOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

const FEW_MEMBERS = 200;
const UNPAINTED = { palette: [{ color: '#AEB5C0' }], classes: '' };

/** The colour and layer of every member, laid out as the texture that the shaders read. */
export class Looks {
  serials = new Uint32Array(0);
  /** Red, green, blue and layer for each member index. */
  texels = new Uint8Array(0);
  version = 0;
  #counts = [];
  #paint = UNPAINTED;
  #selected = new Set();

  setMembers(serials) {
    this.serials = serials;
    this.texels = new Uint8Array(Math.ceil(serials.length / LOOKS_WIDTH) * LOOKS_WIDTH * 4);
    this.#fill();
  }

  paint(paint) {
    this.#paint = paint;
    this.#fill();
  }

  select(serials) {
    this.#selected = new Set(serials);
    this.#fill();
  }

  layerOf(member) {
    return this.texels[member * 4 + 3];
  }

  /** One bit for each layer that any of these members is on. */
  layersOf(members) {
    let layers = 0;
    for (let i = 0; i < members.length; i++) layers |= 1 << this.texels[members[i] * 4 + 3];
    return layers;
  }

  /** Whether a layer has so few members that they would be lost among the rest. */
  isSparse(layer) {
    return this.#counts[layer] <= FEW_MEMBERS;
  }

  #fill() {
    const { serials } = this;
    const { palette, classes, fasteners = 0, surroundings = 0 } = this.#paint;
    const entries = palette.flatMap(({ color, layer = LAYER.solid }) => [...channelsOf(color), layer]);
    const swatches = new Uint32Array(Uint8Array.from(entries).buffer);
    const words = new Uint32Array(this.texels.buffer);
    for (let i = 0; i < serials.length; i++) words[i] = swatches[valueAtSerial(classes, serials[i])];
    words[FASTENERS_INDEX] = swatches[fasteners];
    words[SURROUNDINGS_INDEX] = swatches[surroundings];
    if (this.#selected.size > 0) {
      for (let i = 0; i < serials.length; i++) {
        if (this.#selected.has(serials[i])) this.texels[i * 4 + 3] = LAYER.selected;
      }
    }
    this.#counts = Object.values(LAYER).map(() => 0);
    for (let i = 0; i < serials.length; i++) this.#counts[this.layerOf(i)]++;
    this.version++;
  }
}
