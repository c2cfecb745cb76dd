import { asList, asText } from './StepFile.js';
import { sizeOfUnit } from './units.js';

const MAX_NESTING = 4;

/**
 * Gathers property sets as flat columns, since a large model has millions of values. Set s holds the
 * pairs from setStarts[s] up to setStarts[s + 1]; a pair is an index into `keys` and one into `values`.
 */
export class PropertyTable {
  #step;
  #kilograms;
  #setById = new Map();
  #propertyById = new Map();
  #keysBySetName = new Map();
  #valueIndex = new Map();
  #table = { keys: [], isMass: [], values: [], setStarts: [0], pairKeys: [], pairValues: [] };

  constructor(step, kilograms) {
    this.#step = step;
    this.#kilograms = kilograms;
  }

  /** The index of an IfcPropertySet or IfcElementQuantity, which is read when first asked for. */
  setOf(id) {
    let set = this.#setById.get(id);
    if (set === undefined) {
      const type = this.#step.typeOf(id);
      const [, , name, , properties, quantities] = this.#step.valuesOf(id, 2);
      if (type === 'IFCPROPERTYSET') this.#addProperties(asText(name) ?? 'Properties', properties, 0);
      if (type === 'IFCELEMENTQUANTITY') this.#addProperties(asText(name) ?? 'Quantities', quantities, 0);
      set = this.#closeSet();
      this.#setById.set(id, set);
    }
    return set;
  }

  /** A set made of values that the file keeps elsewhere, such as an element's name. */
  addSet(setName, values) {
    const keys = this.#keysOf(setName);
    for (const name in values) {
      if (values[name] != null) this.#addPair(keys, setName, name, this.#indexOfValue(values[name]));
    }
    return this.#closeSet();
  }

  finish() {
    const { setStarts, pairKeys, pairValues } = this.#table;
    return {
      ...this.#table,
      setStarts: new Uint32Array(setStarts),
      pairKeys: new Uint32Array(pairKeys),
      pairValues: new Uint32Array(pairValues),
    };
  }

  #closeSet() {
    return this.#table.setStarts.push(this.#table.pairKeys.length) - 2;
  }

  #keysOf(setName) {
    if (!this.#keysBySetName.has(setName)) this.#keysBySetName.set(setName, new Map());
    return this.#keysBySetName.get(setName);
  }

  #addProperties(setName, ids, depth) {
    const keys = this.#keysOf(setName);
    for (const id of asList(ids)) {
      let property = this.#propertyById.get(id);
      if (property === undefined) this.#propertyById.set(id, (property = this.#readProperty(id)));
      if (!property) continue;
      if (!property.children) this.#addPair(keys, setName, property.name, property.value, property.isMass);
      else if (depth < MAX_NESTING)
        this.#addProperties(`${setName}.${property.name}`, property.children, depth + 1);
    }
  }

  #addPair(keys, setName, name, value, isMass = false) {
    const table = this.#table;
    let key = keys.get(name);
    if (key === undefined) {
      keys.set(name, (key = table.keys.push(`${setName}.${name}`) - 1));
      table.isMass.push(isMass);
    }
    table.pairKeys.push(key);
    table.pairValues.push(value);
  }

  #readProperty(id) {
    const type = this.#step.typeOf(id);
    const { 0: rawName, 2: third, 3: fourth } = this.#step.valuesOf(id);
    const name = asText(rawName);
    if (!name) return null;
    if (type === 'IFCCOMPLEXPROPERTY') return { name, children: asList(fourth) };

    const isQuantity = type.startsWith('IFCQUANTITY');
    const typed = type === 'IFCPROPERTYENUMERATEDVALUE' ? asList(third)[0] : third;
    const raw = isQuantity ? fourth : typed?.value;
    let value = Number.isFinite(raw) ? raw : asText(raw);
    if (value === null || typed?.type === 'IFCBOOLEAN' || typed?.type === 'IFCLOGICAL') return null;
    // A name that states its unit is believed before the project's unit, which exporters often leave at grams.
    const isMass =
      typeof value === 'number' &&
      (type === 'IFCQUANTITYWEIGHT' || typed?.type === 'IFCMASSMEASURE') &&
      !/\bkg\b/i.test(name);
    if (isMass) value *= sizeOfUnit(this.#step, isQuantity ? third : fourth) ?? this.#kilograms;
    return { name, value: this.#indexOfValue(value), isMass, children: null };
  }

  #indexOfValue(value) {
    if (typeof value === 'number') return this.#table.values.push(value) - 1;
    let index = this.#valueIndex.get(value);
    if (index === undefined) this.#valueIndex.set(value, (index = this.#table.values.push(value) - 1));
    return index;
  }
}
