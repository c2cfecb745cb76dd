import { FieldReader } from './FieldReader.js';
import { WHOLE_WEIGHT } from './knownProperties.js';

const STEEL = 7850;
const CONCRETE = 2400;
const DENSITIES = [
  [/(stahl|staal)\w*beton|steel[ -](fib|reinforced)|철골.*콘크리트/i, CONCRETE],
  [/steel|stahl|staal|acier|철골|강재/i, STEEL],
  [/concrete|beton|béton|콘크리트|^C\d\d\/\d\d/i, CONCRETE],
  [/alumin|알루미늄/i, 2700],
  [/glass?\b|유리/i, 2500],
  [/timber|wood|holz|hout|bois|\b(pine|spruce|fir|oak|larch)\b|목재|^GL ?\d\d/i, 500],
  [/epdm|rubber|neopren/i, 1200],
];
const POUND = 0.45359237;
const UNITS = { kg: 1, g: 0.001, t: 1000, lb: POUND, lbs: POUND };
const MAX_KG = 10_000_000;

const densityOf = (material) => DENSITIES.find(([names]) => names.test(material ?? ''))?.[1] ?? STEEL;

/** A weight as a number and, if the text names one, the kilograms in its unit. */
function parseWeight(value) {
  if (typeof value === 'number') return { amount: value };
  const [, digits, unit] = /^([\d.,]+) ?(kg|g|t|lbs?)?$/i.exec(value) ?? [];
  if (!digits) return { amount: NaN };
  const commaIsDecimal =
    digits.lastIndexOf(',') > digits.lastIndexOf('.') && !/^\d{1,3}(,\d{3})+$/.test(digits);
  const plain = commaIsDecimal ? digits.replaceAll('.', '').replace(',', '.') : digits.replaceAll(',', '');
  return { amount: Number(plain), unit: UNITS[unit?.toLowerCase()] };
}

/** Works out members' weights: the sum of the parts, else the member's own figure, else from the volume. */
export class Weigher {
  /** The keys whose stated unit the geometry contradicts, with the factor that was applied. */
  corrections = new Map();
  #survey;
  #densities = new Map();
  #units;
  #isWhole;

  constructor(survey, ranks) {
    this.#survey = survey;
    this.reader = new FieldReader(survey.properties, ranks, (value) => parseWeight(value).amount > 0);
    const { keys, isMass } = survey.properties;
    // A bare number is in kilograms, unless the whole file is in pounds.
    const bare = Math.abs(survey.kilograms - POUND) < 0.001 ? POUND : 1;
    this.#units = keys.map((key, index) =>
      isMass[index] ? 1 : (UNITS[/[([](\w+)[)\]]$/.exec(key)?.[1].toLowerCase()] ?? bare),
    );
    this.#isWhole = keys.map((key) => WHOLE_WEIGHT.test(key));
    this.#checkUnits();
  }

  /** @returns {{kg: number, estimated: boolean}} */
  weigh(member) {
    const onParts = member.parts.map((part) => this.reader.find(part));
    const own = this.reader.find(member.own) ?? onParts.find((one) => one && this.#isWhole[one.key]);
    const found = onParts.map((one) => (one && !this.#isWhole[one.key] ? one : null));
    const everyPartHasOne = found.length > 0 && found.every(Boolean);
    // The person's choice wins when it is a figure for the assembly, and not one for each part.
    const isOnlyOwn = (one) => one?.key !== own.key || one.value === own.value;
    const ownIsChosen = own?.rank === 0 && found.every(isOnlyOwn);
    const stated = everyPartHasOne && !ownIsChosen ? found : own && [own];
    const total = stated?.reduce((sum, one) => sum + this.#use(one), 0);
    if (total < MAX_KG) return { kg: total, estimated: false };

    const ofPart = (part, index) =>
      found[index] && !stated ? this.#use(found[index]) : this.#estimate(part);
    const kg =
      member.parts.reduce((sum, part, index) => sum + ofPart(part, index), 0) || this.#estimate(member.own);
    return { kg: kg < MAX_KG ? kg : 0, estimated: true };
  }

  #use(found) {
    this.reader.use(found);
    return this.#kilograms(found) * (this.corrections.get(found.key) ?? 1);
  }

  #kilograms({ key, value }) {
    const { amount, unit } = parseWeight(value);
    return amount * (unit ?? this.#units[key]);
  }

  #estimate({ material, volume }) {
    if (!this.#densities.has(material)) this.#densities.set(material, densityOf(material));
    return volume * this.#densities.get(material);
  }

  /** Exporters declare grams and write kilograms, or write tonnes or pounds unnamed. The volume shows it. */
  #checkUnits() {
    const ratios = new Map();
    for (const { own, parts } of this.#survey.members) {
      const whole = parts.reduce((sum, part) => sum + this.#estimate(part), 0) || this.#estimate(own);
      for (const piece of [own, ...parts]) {
        const found = this.reader.find(piece);
        const estimate = found && (piece === own || this.#isWhole[found.key] ? whole : this.#estimate(piece));
        if (!estimate) continue;
        if (!ratios.has(found.key)) ratios.set(found.key, []);
        ratios.get(found.key).push(estimate / this.#kilograms(found));
      }
    }
    for (const [key, list] of ratios) {
      const median = Float64Array.from(list).sort()[list.length >> 1];
      const fits = (factor, slack) => median > factor / slack && median < factor * slack;
      const couldBePounds = !this.#survey.properties.isMass[key] && this.#units[key] === 1;
      const factor =
        [1000, 0.001].find((f) => fits(f, 4)) ?? (couldBePounds && fits(POUND, 1.08) ? POUND : null);
      if (factor) this.corrections.set(key, factor);
    }
  }
}
