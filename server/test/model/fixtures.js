import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';
import { emptyBox, growBox } from '#modules/model/geometry/transforms.js';
import { placePart } from '#viewer/format/placePart.js';
import { globalIdFor } from '../../src/demo/building/random.js';
import { StepWriter, real } from '../../src/demo/building/StepWriter.js';

const folder = mkdtempSync(join(tmpdir(), 'model-test-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
let files = 0;

export const scratchPath = () => join(folder, `${++files}.ifc`);

export function fileOf(contents) {
  const path = scratchPath();
  writeFileSync(path, contents);
  return path;
}

const UNITS = { mm: 0.001, metre: 1, inch: 0.0254 };

/**
 * The text of a small IFC file. Lengths are given in metres. An element is { type, name, id, at,
 * along, size, solid(step), hole, material, sets: { Set: { Name: 'IFCLABEL(..)' } }, parts }.
 */
export function ifcText(
  elements,
  { unit = 'mm', offset = [0, 0, 0], schema = 'IFC2X3', mass = '.KILO.' } = {},
) {
  const step = new StepWriter();
  const inUnits = (metres) => metres.map((value) => value / UNITS[unit]);
  let made = 0;
  const rooted = (type, { id = `made${made++}`, name }, ...rest) =>
    step.add(type, `'${globalIdFor(id)}'`, '$', name ? `'${name}'` : '$', '$', ...rest);

  let length = step.add('IFCSIUNIT', '*', '.LENGTHUNIT.', unit === 'mm' ? '.MILLI.' : '$', '.METRE.');
  if (unit === 'inch') {
    const factor = step.add('IFCMEASUREWITHUNIT', 'IFCRATIOMEASURE(0.0254)', length);
    length = step.add('IFCCONVERSIONBASEDUNIT', '$', '.LENGTHUNIT.', "'INCH'", factor);
  }
  const units = step.add('IFCUNITASSIGNMENT', [
    length,
    step.add('IFCSIUNIT', '*', '.MASSUNIT.', mass, '.GRAM.'),
  ]);
  rooted('IFCPROJECT', {}, '$', '$', '$', '$', units);
  const site = step.add('IFCLOCALPLACEMENT', '$', step.frame(inUnits(offset)));

  const box = (size) => {
    const [x, y, z] = inUnits(size).map(real);
    const centre = step.add('IFCAXIS2PLACEMENT2D', step.point([0, 0]), '$');
    const profile = step.add('IFCRECTANGLEPROFILEDEF', '.AREA.', '$', centre, x, y);
    return step.add('IFCEXTRUDEDAREASOLID', profile, step.frame([0, 0, 0]), step.direction([0, 0, 1]), z);
  };
  const add = (element, parent) => {
    const {
      type = 'IFCBEAM',
      at = [0, 0, 0],
      along,
      size,
      solid,
      hole,
      material,
      sets = {},
      parts,
    } = element;
    const placement = step.add('IFCLOCALPLACEMENT', parent, step.frame(inUnits(at), undefined, along));
    const item = solid ? solid(step, box) : size && box(size);
    const body = item && step.add('IFCSHAPEREPRESENTATION', '$', "'Body'", "'SweptSolid'", [item]);
    const shape = body ? step.add('IFCPRODUCTDEFINITIONSHAPE', '$', '$', [body]) : '$';
    const self = rooted(type, element, '$', placement, shape, '$');
    for (const [name, values] of Object.entries(sets)) {
      const properties = Object.entries(values).map(([key, value]) =>
        step.add('IFCPROPERTYSINGLEVALUE', `'${key}'`, '$', value, '$'),
      );
      rooted('IFCRELDEFINESBYPROPERTIES', {}, [self], rooted('IFCPROPERTYSET', { name }, properties));
    }
    if (material) rooted('IFCRELASSOCIATESMATERIAL', {}, [self], step.add('IFCMATERIAL', `'${material}'`));
    if (hole) rooted('IFCRELVOIDSELEMENT', {}, self, add({ type: 'IFCOPENINGELEMENT', ...hole }, placement));
    if (parts)
      rooted(
        'IFCRELAGGREGATES',
        {},
        self,
        parts.map((part) => add(part, placement)),
      );
    return self;
  };
  for (const element of elements) add(element, site);
  return `ISO-10303-21;\nHEADER;\nFILE_SCHEMA(('${schema}'));\nENDSEC;\nDATA;\n${step.flush()}ENDSEC;\nEND-ISO-10303-21;\n`;
}

export const ifcFile = (elements, options) => fileOf(ifcText(elements, options));

/** An assembly of a column and two plates, with no shape of its own, and a bolt. */
export const column = (mark, at, { height = 4, ...more } = {}) => ({
  type: 'IFCELEMENTASSEMBLY',
  name: 'COLUMN',
  id: mark,
  at,
  sets: { 'Tekla Assembly': { 'Assembly/Cast unit Mark': `IFCLABEL('${mark}')` } },
  parts: [
    { type: 'IFCCOLUMN', size: [0.3, 0.2, height] },
    { type: 'IFCPLATE', size: [0.5, 0.5, 0.02], at: [0, 0, -0.02] },
    { type: 'IFCPLATE', size: [0.4, 0.4, 0.02], at: [0, 0, height] },
    { type: 'IFCMECHANICALFASTENER', size: [0.02, 0.02, 0.08], at: [0.18, 0.18, height - 0.03] },
  ],
  ...more,
});

/** The world boxes of the parts that a model draws for a member index. */
export function partBoxes(model, index) {
  const toWorld = [1, 0, 0, 0, 1, 0, 0, 0, 1, ...model.origin];
  return [...model.parts.member.keys()]
    .filter((part) => model.parts.member[part] === index)
    .map((part) => growBox(emptyBox(), placePart(model, part), toWorld));
}

/** A zip of { name: text }. `claimedSize` replaces the size that each entry declares. */
export function zipOf(entries, claimedSize) {
  const words = (bytes, ...values) =>
    Buffer.concat(values.map((value) => Buffer.from(Uint32Array.of(value).buffer, 0, bytes)));
  const [bodies, directory] = [[], []];
  for (const [name, contents] of Object.entries(entries)) {
    const data = Buffer.from(contents);
    const packed = deflateRawSync(data);
    const sizes = words(4, crc32(data), packed.length, claimedSize ?? data.length);
    const common = Buffer.concat([words(2, 20, 0, 8, 0, 33), sizes, words(2, name.length, 0)]);
    const offset = Buffer.concat(bodies).length;
    bodies.push(words(4, 0x04034b50), common, Buffer.from(name), packed);
    directory.push(
      words(4, 0x02014b50),
      words(2, 20),
      common,
      words(2, 0, 0, 0),
      words(4, 0, offset),
      Buffer.from(name),
    );
  }
  const [body, list] = [Buffer.concat(bodies), Buffer.concat(directory)];
  const count = Object.keys(entries).length;
  return Buffer.concat([
    body,
    list,
    words(4, 0x06054b50),
    words(2, 0, 0, count, count),
    words(4, list.length, body.length),
    words(2, 0),
  ]);
}
