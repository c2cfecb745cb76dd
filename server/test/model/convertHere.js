import { MODEL_LIMITS } from '#modules/model/convertModel.js';
import { mergeSources } from '#modules/model/geometry/mergeSources.js';
import { convertIfc } from '#modules/model/ifc/convertIfc.js';
import { readModel } from '#viewer/format/readModel.js';

/** The converter without its process, which would take most of a small test's time. */
export const convertHere = (path, choices) => convertIfc({ path, choices, limits: MODEL_LIMITS }, () => {});

/** An import whose members got these serials, or else 1, 2, 3… */
export const sourceOf = ({ geometry, members }, serials) => ({
  geometry,
  serials: members.map(({ element }, index) => [element, serials?.[index] ?? index + 1]),
});

export const modelOf = async (sources, retired = []) => readModel(await mergeSources({ sources, retired }));
