import { serialize } from 'node:v8';
import { ModelError } from '../errors.js';
import { FASTENER, MEMBER, SURROUNDING, writeGeometry } from '../geometry/geometryFile.js';
import { fingerprintOf, volumeOf } from '../geometry/measure.js';
import { ModelBuilder, REACH_METRES } from '../geometry/ModelBuilder.js';
import { centreOf, emptyBox, growBox, lengthOf, sizeOf } from '../geometry/transforms.js';
import { previewMembers } from '../members/previewMembers.js';
import { buildSolids } from './buildSolids.js';
import { describeElements } from './describeElements.js';
import { readElements } from './elements.js';
import { readSource } from './readSource.js';
import { StepFile, asText } from './StepFile.js';
import { readUnits } from './units.js';
import { readSchema } from './webIfc.js';

const toMillimetre = (metres) => Math.round(metres * 1000) / 1000 + 0;

/** The work of convertModel. */
export async function convertIfc({ path, choices, limits }, sendProgress) {
  let percent = 0;
  const progress = (fraction) => {
    if (Math.floor(fraction * 100) > percent) sendProgress((percent = Math.floor(fraction * 100)) / 100);
  };

  const step = new StepFile(await readSource(path, limits.bytes));
  const schema = readSchema(step);
  const { metres, kilograms } = readUnits(step);
  const elements = readElements(step);
  const count = elements.members.length;
  if (count === 0) throw new ModelError('no-members');
  if (count > limits.members) throw new ModelError('too-many-members', { count, limit: limits.members });
  progress(0.1);

  const onProgress = (fraction) => progress(0.15 + fraction * 0.55);
  const solidsOf = await buildSolids(step, elements.byId.values(), { schema, metres, onProgress });
  const pieces = elements.members.flatMap((member) => [member, ...member.parts]);
  const { properties, described } = describeElements(step, pieces, kilograms);
  progress(0.8);

  const drawing = new Drawing(findOrigin(elements.members, solidsOf), solidsOf);
  const members = elements.members.map((member) => surveyMember(member, drawing, described));
  progress(0.9);
  for (const fastener of elements.fasteners) drawing.add(FASTENER, null, [fastener]);
  for (const element of elements.surroundings) drawing.add(SURROUNDING, element.globalId, [element]);

  const survey = {
    schema,
    exporter: readExporter(step),
    kilograms,
    sizeMetres: drawing.box[0] === Infinity ? null : sizeOf(drawing.box).map(toMillimetre),
    strays: drawing.strays,
    properties,
    members,
  };
  const result = { ...previewMembers(survey, choices), survey: serialize(survey), geometry: drawing.write() };
  progress(1);
  return result;
}

/** The import's geometry, an element at a time. */
class Drawing {
  box = emptyBox();
  strays = 0;
  #roles = [];
  #globalIds = [];

  constructor(origin, solidsOf) {
    this.origin = origin;
    this.solidsOf = solidsOf;
    this.builder = new ModelBuilder(origin);
  }

  /** Draws the pieces as the next element, and returns their solids and their box. */
  add(role, globalId, pieces) {
    const element = this.#roles.push(role) - 1;
    this.#globalIds.push(globalId);
    const box = emptyBox();
    const [x, y, z] = this.origin;
    const isNear = ({ transform: m }) => lengthOf([m[9] - x, m[10] - y, m[11] - z]) < REACH_METRES;
    const solids = pieces.map((piece) => {
      const all = this.solidsOf(piece);
      const near = all.filter(isNear);
      if (near.length < all.length) this.strays++;
      for (const { solid, transform: m } of near) {
        solid.shape ??= this.builder.addShape(solid);
        this.builder.addPart(
          element,
          solid.shape,
          this.builder.addRotation(m, solid.shape),
          m[9],
          m[10],
          m[11],
        );
        growBox(box, solid.positions, m);
      }
      return near;
    });
    if (box[0] !== Infinity) growBox(this.box, box);
    return { solids, box };
  }

  write() {
    return writeGeometry(this.builder.finish(this.#roles), this.#globalIds);
  }
}

/** The middle of the steel, which one stray element cannot drag away. */
function findOrigin(members, solidsOf) {
  const stride = Math.ceil(members.length / 500);
  const sample = members.filter((_, index) => index % stride === 0);
  const places = sample.flatMap((member) => [member, ...member.parts].flatMap(solidsOf).slice(0, 1));
  return [9, 10, 11].map((at) => {
    const values = places.map(({ transform }) => transform[at]).sort((a, b) => a - b);
    return Math.round(values[values.length >> 1] ?? 0);
  });
}

function surveyMember(member, drawing, described) {
  const pieces = [member, ...member.parts];
  const { solids, box } = drawing.add(MEMBER, member.globalId, pieces);
  const [own, ...rest] = pieces.map((piece, index) => {
    const { sets, material } = described.get(piece.id);
    const volume = volumeOf(solids[index]);
    const length = solids[index].reduce((longest, { solid }) => Math.max(longest, ...solid.size), 0);
    return { sets, material, volume, bulk: volume * length };
  });
  // A part that only groups others would count their weight twice. The main part comes first.
  const groups = new Set(member.parts.map((part) => part.parent));
  const parts = rest
    .filter((_, index) => member.parts[index].hasBody || !groups.has(member.parts[index]))
    .sort((a, b) => b.bulk - a.bulk);
  // A beam that has a shape and also carries fittings is its own main part.
  const isOwnPart = member.kind !== 'assembly' && member.hasBody && parts.length > 0;
  const all = solids.flat();
  return {
    globalId: member.globalId,
    kind: member.kind,
    // Revit ends each name with the element's id, which means nothing in a shop.
    name: asText(member.name?.replace(`:${member.tag}`, '')),
    centre: all.length > 0 ? centreOf(box).map(toMillimetre) : null,
    fingerprint: all.length > 0 ? fingerprintOf(all) : null,
    missingParts: pieces.filter((piece, index) => piece.hasBody && solids[index].length === 0).length,
    own: isOwnPart ? { sets: [], material: null, volume: 0 } : own,
    parts: isOwnPart ? [own, ...parts] : parts,
  };
}

function readExporter(step) {
  const [, version, name] = step.valuesOf(step.idsOf('IFCAPPLICATION')[0]).map(asText);
  if (!name) return asText(step.header.FILE_NAME?.[5]);
  return version && !name.includes(version) ? `${name} ${version}` : name;
}
