/** Finds one field's best value in an element's property sets. */
export class FieldReader {
  /** The best key that has given a value so far, or -1. */
  usedKey = -1;
  #properties;
  #ranks;
  #bestPairs;

  /** `accepts(value, key)` says whether a value counts as given. */
  constructor(properties, ranks, accepts) {
    this.#properties = properties;
    this.#ranks = ranks;
    const { setStarts, pairKeys, pairValues, values } = properties;
    this.#bestPairs = new Int32Array(setStarts.length - 1).fill(-1);
    for (let set = 0; set < this.#bestPairs.length; set++) {
      let best = Infinity;
      for (let pair = setStarts[set]; pair < setStarts[set + 1]; pair++) {
        const key = pairKeys[pair];
        if (ranks[key] >= best || !accepts(values[pairValues[pair]], key)) continue;
        best = ranks[key];
        this.#bestPairs[set] = pair;
      }
    }
  }

  /** @returns {{key: number, value: string | number, rank: number} | null} */
  find({ sets }) {
    const { pairKeys, pairValues, values } = this.#properties;
    let best = -1;
    for (const set of sets) {
      const pair = this.#bestPairs[set];
      if (pair >= 0 && (best < 0 || this.#ranks[pairKeys[pair]] < this.#ranks[pairKeys[best]])) best = pair;
    }
    return best < 0
      ? null
      : { key: pairKeys[best], value: values[pairValues[best]], rank: this.#ranks[pairKeys[best]] };
  }

  use(found) {
    if (this.usedKey < 0 || found.rank < this.#ranks[this.usedKey]) this.usedKey = found.key;
    return found.value;
  }
}
