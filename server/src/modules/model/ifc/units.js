import { asList } from './StepFile.js';

const PREFIXES = {
  MEGA: 1e6,
  KILO: 1e3,
  HECTO: 100,
  DECA: 10,
  DECI: 0.1,
  CENTI: 0.01,
  MILLI: 1e-3,
  MICRO: 1e-6,
};

/** How many metres or kilograms one of this unit is; undefined if the file does not say. */
export function sizeOfUnit(step, id, depth = 0) {
  const type = step.typeOf(id);
  const [, , name, definition] = step.valuesOf(id);
  if (type === 'IFCSIUNIT') return (PREFIXES[name] ?? 1) * (definition === 'GRAM' ? 1e-3 : 1);
  if (!type?.startsWith('IFCCONVERSIONBASEDUNIT') || depth > 4) return undefined;
  const [factor, base] = step.valuesOf(definition);
  const size = (factor?.value ?? factor) * sizeOfUnit(step, base, depth + 1);
  return size > 0 ? size : undefined;
}

/** The project's units of length and mass, in metres and kilograms. */
export function readUnits(step) {
  const [project] = step.idsOf('IFCPROJECT');
  const assignment = step.valuesOf(project)[8] ?? step.idsOf('IFCUNITASSIGNMENT')[0];
  const units = asList(step.valuesOf(assignment)[0]);
  const sizeOf = (kind) =>
    sizeOfUnit(
      step,
      units.find((id) => step.valuesOf(id)[1] === kind),
    );
  return { metres: sizeOf('LENGTHUNIT') ?? 1, kilograms: sizeOf('MASSUNIT') ?? 1 };
}
