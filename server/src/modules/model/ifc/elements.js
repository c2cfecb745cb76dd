import { asList, asText } from './StepFile.js';
import { isElementType } from './webIfc.js';

const MEMBER_TYPE = /^IFC(?:(BEAM|COLUMN|MEMBER|PLATE)(?:STANDARDCASE)?|ELEMENT(ASSEMBLY))$/;
const FASTENER_TYPE = /^IFC(MECHANICAL)?FASTENER$/;
const NOT_SOLID_TYPE = /^IFC(OPENING|VOIDINGFEATURE|VIRTUALELEMENT|\w*EDGEFEATURE)/;
const MAX_NESTING = 64;

/**
 * Sorts a file's elements. A member is a top-level assembly, or a beam, column, member or plate
 * outside any; what is inside one, fasteners apart, is its parts. Everything else is context.
 * @returns {{members: object[], fasteners: object[], surroundings: object[], byId: Map<number, object>}}
 */
export function readElements(step) {
  const byId = new Map();
  const kinds = new Map();
  const ids = step.idsOf((type) => {
    const match = MEMBER_TYPE.exec(type);
    kinds.set(type, FASTENER_TYPE.test(type) ? 'fastener' : (match?.[1] ?? match?.[2])?.toLowerCase());
    return isElementType(type) && !NOT_SOLID_TYPE.test(type);
  });
  for (const id of ids) {
    const kind = kinds.get(step.typeOf(id));
    const values = step.valuesOf(id, kind === 'fastener' ? Infinity : 0);
    byId.set(id, {
      id,
      kind,
      globalId: asText(values[0]),
      name: asText(values[2]),
      description: asText(values[3]),
      objectType: asText(values[4]),
      placement: values[5],
      shape: values[6],
      tag: asText(values[7]),
      parent: null,
      parts: null,
      voids: null,
      hasBody: false,
      profile: null,
    });
  }

  for (const relation of step.idsOf('IFCRELAGGREGATES')) {
    const [, , , , whole, parts] = step.valuesOf(relation, 4);
    const parent = byId.get(whole);
    if (parent) for (const id of asList(parts)) if (byId.has(id)) byId.get(id).parent = parent;
  }
  for (const relation of step.idsOf('IFCRELVOIDSELEMENT')) {
    const element = byId.get(step.valuesOf(relation, 4)[4]);
    if (element) (element.voids ??= []).push(relation);
  }

  const sorted = { members: [], fasteners: [], surroundings: [], byId };
  for (const element of byId.values()) {
    const member = element.kind === 'fastener' ? null : memberOf(element);
    if (!member) {
      sorted[element.kind === 'fastener' ? 'fasteners' : 'surroundings'].push(element);
      continue;
    }
    if (!member.parts) sorted.members.push(member);
    member.parts ??= [];
    if (element !== member) member.parts.push(element);
  }
  return sorted;
}

function memberOf(element) {
  let assembly = null;
  let loose = null;
  for (let at = element, depth = 0; at && depth < MAX_NESTING; at = at.parent, depth++) {
    if (at.kind === 'assembly') assembly = at;
    else if (at.kind && at.kind !== 'fastener') loose = at;
    if (at.parent === element) break;
  }
  return assembly ?? loose;
}
