import { PropertyTable } from './PropertyTable.js';
import { asList, asText } from './StepFile.js';

// For each way of naming a material, the attribute that leads one step nearer to it.
const TOWARDS_MATERIAL = {
  IFCMATERIALLIST: 0,
  IFCMATERIALLAYERSETUSAGE: 0,
  IFCMATERIALLAYERSET: 0,
  IFCMATERIALLAYER: 0,
  IFCMATERIALPROFILESETUSAGE: 0,
  IFCMATERIALPROFILESETUSAGETAPERING: 0,
  IFCMATERIALPROFILESET: 2,
  IFCMATERIALPROFILE: 2,
  IFCMATERIALCONSTITUENTSET: 2,
  IFCMATERIALCONSTITUENT: 2,
};

/**
 * Reads what the file says about these elements. Returns the table of properties, and for each
 * element's id its material and its sets, those of its type last.
 */
export function describeElements(step, elements, kilograms) {
  const table = new PropertyTable(step, kilograms);
  const described = new Map(elements.map(({ id }) => [id, { sets: [], material: null, storey: null }]));
  const forEachRelation = (type, visit) => {
    for (const relation of step.idsOf(type)) {
      const [, , , , related, relating] = step.valuesOf(relation, 4);
      for (const id of asList(related)) visit(described.get(id), relating, id);
    }
  };

  forEachRelation('IFCRELDEFINESBYPROPERTIES', (entry, sets) => {
    if (!entry) return;
    if (typeof sets === 'number') entry.sets.push(table.setOf(sets));
    else for (const id of asList(sets?.value ?? sets)) entry.sets.push(table.setOf(id));
  });

  const materialName = memoise((id) => nameOfMaterial(step, id));
  const materialOfType = new Map();
  forEachRelation('IFCRELASSOCIATESMATERIAL', (entry, material, id) => {
    if (entry) entry.material = materialName(material);
    else materialOfType.set(id, material);
  });

  const setsOfType = memoise((id) => {
    const [, , name, , , sets] = step.valuesOf(id, 2);
    return [...asList(sets).map((set) => table.setOf(set)), table.addSet('Type', { Name: asText(name) })];
  });
  forEachRelation('IFCRELDEFINESBYTYPE', (entry, type) => {
    if (!entry) return;
    for (const set of setsOfType(type)) entry.sets.push(set);
    entry.material ??= materialName(materialOfType.get(type));
  });

  const nameOf = memoise((id) => asText(step.valuesOf(id)[2]));
  forEachRelation('IFCRELCONTAINEDINSPATIALSTRUCTURE', (entry, storey) => {
    if (entry) entry.storey = nameOf(storey);
  });

  for (const element of elements) {
    const entry = described.get(element.id);
    const attributes = {
      Name: element.name,
      Description: element.description,
      ObjectType: element.objectType,
      Tag: element.tag,
      Section: element.profile,
      Storey: entry.storey,
    };
    entry.sets.push(table.addSet('Element', attributes));
  }
  return { properties: table.finish(), described };
}

function nameOfMaterial(step, start) {
  let id = start;
  for (let steps = 0; steps < 5 && step.typeOf(id) in TOWARDS_MATERIAL; steps++) {
    const next = step.valuesOf(id)[TOWARDS_MATERIAL[step.typeOf(id)]];
    id = Array.isArray(next) ? next[0] : next;
  }
  return step.typeOf(id) === 'IFCMATERIAL' ? asText(step.valuesOf(id)[0]) : null;
}

function memoise(compute) {
  const known = new Map();
  return (id) => {
    if (!known.has(id)) known.set(id, compute(id));
    return known.get(id);
  };
}
