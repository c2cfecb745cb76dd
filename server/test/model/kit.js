import { composeModel } from '#modules/model/composeModel.js';
import { convertModel } from '#modules/model/convertModel.js';

/** Converts an IFC file, and composes its model file with the serials 1, 2, 3… in the members' order. */
export async function convertAndCompose(path, choices) {
  const converted = await convertModel({ path, choices });
  const serials = converted.members.map(({ element }, index) => [element, index + 1]);
  return { ...converted, file: await composeModel({ sources: [{ geometry: converted.geometry, serials }] }) };
}

export const modelFileOf = async (path) => (await convertAndCompose(path)).file;
