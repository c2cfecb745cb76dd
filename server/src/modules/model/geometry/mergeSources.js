import { CONTEXT_SERIAL, FASTENERS_INDEX, SURROUNDINGS_INDEX } from '#viewer/format/layout.js';
import { FASTENER, readGeometry, writeModelFile } from './geometryFile.js';
import { ModelBuilder, REACH_METRES } from './ModelBuilder.js';
import { nearestFinder } from './nearestFinder.js';
import { emptyBox, growBox, lengthOf, subtract } from './transforms.js';

/** The work of composeModel. */
export async function mergeSources({ sources: given, retired }) {
  const sources = await Promise.all(given.map(openSource));
  const origin = sources.findLast(({ model }) => model.parts.count > 0)?.model.origin ?? [0, 0, 0];
  const gone = new Set(retired);
  const drawnBy = new Map();
  for (const source of sources) {
    for (const serial of source.serials.values()) drawnBy.set(serial, source);
    // A file in other coordinates altogether cannot stand beside the rest, so it is centred on them.
    source.origin =
      lengthOf(subtract(source.model.origin, origin)) > REACH_METRES ? origin : source.model.origin;
  }

  const context = { [FASTENERS_INDEX]: [], [SURROUNDINGS_INDEX]: [] };
  const members = [];
  const laterIds = new Set();
  for (const source of sources.toReversed()) {
    const fateOf = (serial) =>
      drawnBy.get(serial) !== source ? 'replaced' : gone.has(serial) ? 'retired' : 'kept';
    const fateNear = fateFinder(source, fateOf);
    source.roles.forEach((role, element) => {
      if (source.starts[element] === source.starts[element + 1]) return;
      const serial = source.serials.get(element);
      if (serial !== undefined) {
        if (fateOf(serial) === 'kept') members.push({ source, element, serial });
      } else if (role === FASTENER) {
        if (fateNear(element) === 'kept') context[FASTENERS_INDEX].push({ source, element });
      } else if (!laterIds.has(source.globalIds[element]) && fateNear(element) !== 'replaced') {
        context[SURROUNDINGS_INDEX].push({ source, element });
      }
    });
    for (const globalId of source.globalIds) if (globalId) laterIds.add(globalId);
  }

  const builder = new ModelBuilder(origin);
  const isRepeat = repeatFinder(sources.length > 1 ? members : null, builder);
  for (const index of [FASTENERS_INDEX, SURROUNDINGS_INDEX]) {
    for (const { source, element } of context[index]) {
      forEachPart(
        source,
        element,
        builder,
        (...part) => isRepeat(source, part) || builder.addPart(index, ...part),
      );
    }
  }
  const serials = [CONTEXT_SERIAL, CONTEXT_SERIAL];
  for (const { source, element, serial } of members.sort((a, b) => a.serial - b.serial)) {
    if (serials.at(-1) !== serial) serials.push(serial);
    forEachPart(source, element, builder, (...part) => builder.addPart(serials.length - 1, ...part));
  }
  return writeModelFile(builder.finish(serials));
}

async function openSource({ geometry, serials }) {
  const { model, roles, globalIds } = await readGeometry(geometry);
  // The parts of element e are those from starts[e] up to starts[e + 1].
  const starts = new Uint32Array(roles.length + 1);
  for (const element of model.parts.member) starts[element + 1]++;
  for (let element = 0; element < roles.length; element++) starts[element + 1] += starts[element];
  return { model, roles, globalIds, starts, serials: new Map(serials), shapes: [], rotations: new Map() };
}

/** Calls visit(shape, rotation, x, y, z) with the builder's own indices and a world position. */
function forEachPart({ model, starts, origin, shapes, rotations }, element, builder, visit) {
  const { shape, rotation, position } = model.parts;
  for (let part = starts[element]; part < starts[element + 1]; part++) {
    const newShape = (shapes[shape[part]] ??= builder.addShape(model.shapes[shape[part]]));
    const key = rotation[part] * model.shapes.length + shape[part];
    if (!rotations.has(key)) rotations.set(key, builder.addRotation(axesOf(model, part), newShape));
    const at = part * 3;
    visit(
      newShape,
      rotations.get(key),
      origin[0] + position[at],
      origin[1] + position[at + 1],
      origin[2] + position[at + 2],
    );
  }
}

const axesOf = ({ rotations, parts }, part) =>
  rotations.subarray(parts.rotation[part] * 9, parts.rotation[part] * 9 + 9);

/**
 * Context shares the fate of the member nearest to it in its own file. So a revision's bolts take
 * the place of the old ones even when they moved or got new GlobalIds, and other phases keep theirs.
 */
function fateFinder(source, fateOf) {
  const { model, starts, serials } = source;
  const elements = [...serials.keys()].filter((element) => starts[element] < starts[element + 1]);
  const fates = elements.map((element) => fateOf(serials.get(element)));
  if (fates.every((fate) => fate === fates[0])) return () => fates[0] ?? 'kept';

  const boxOf = (element) => {
    const box = emptyBox();
    for (let part = starts[element]; part < starts[element + 1]; part++) {
      const transform = [...axesOf(model, part), ...model.parts.position.subarray(part * 3, part * 3 + 3)];
      growBox(box, model.shapes[model.parts.shape[part]].positions, transform);
    }
    return box;
  };
  const nearest = nearestFinder(elements.map(boxOf));
  return (element) => fates[nearest(boxOf(element))];
}

/** Tells whether another file has already drawn this very part, as a member or as context. */
function repeatFinder(members, builder) {
  if (!members) return () => false;
  const firstDrawnBy = new Map();
  const isRepeat = (source, [shape, rotation, ...position]) => {
    const key = `${shape},${rotation},${position.map((metres) => Math.round(metres * 1000 + 0.25))}`;
    if (!firstDrawnBy.has(key)) firstDrawnBy.set(key, source);
    return firstDrawnBy.get(key) !== source;
  };
  for (const { source, element } of members)
    forEachPart(source, element, builder, (...part) => isRepeat(source, part));
  return isRepeat;
}
