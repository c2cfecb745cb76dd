import { createRequire } from 'node:module';
import { ModelError } from '../errors.js';

// `import` would first scan all 6 MB of it for named exports.
const WebIfc = createRequire(import.meta.url)('web-ifc');

const ELEMENT_TYPES = new Set(
  Object.values(WebIfc.InheritanceDef).flatMap((schema) => schema[WebIfc.IFCELEMENT]),
);
const MAX_CRASHES = 25;

async function start() {
  const api = new WebIfc.IfcAPI();
  await api.Init();
  return api;
}

// Its WebAssembly compiles in the background while the file is being read.
let started = start();

export const isElementType = (name) => ELEMENT_TYPES.has(WebIfc[name]);

/** The name under which web-ifc knows a file's schema. */
export function readSchema(step) {
  const schema = String(step.header.FILE_SCHEMA?.[0]?.[0] ?? 'an unnamed schema');
  const known = WebIfc.SchemaNames.find((names) => names?.includes(schema.trim().toUpperCase()));
  if (!known) throw new ModelError('unsupported-schema', { schema: schema.slice(0, 40) });
  return known[0];
}

/**
 * Has web-ifc build each of the ids, which may be solids or whole elements. For each mesh it calls
 * onMesh(id, vertices, indices, transform): vertices have six numbers each and the file's unit of
 * length, and both arrays are valid during the call only. An id that cannot be built gets no call.
 */
export async function buildMeshes(file, ids, { metres, onMesh, onProgress }) {
  let next = 0;
  for (let crashes = 0; next < ids.length; crashes++) {
    if (crashes > MAX_CRASHES)
      throw new ModelError('damaged', { detail: 'too many of its shapes cannot be built' });
    const api = await (started ?? start());
    started = null;
    api.SetLogLevel(WebIfc.LogLevel.LOG_LEVEL_OFF);
    const model = api.OpenModel(file, { TAPE_SIZE: Math.min(2 ** 26, file.length * 2 + 2 ** 16) });
    if (model < 0) throw new ModelError('damaged', { detail: 'its shapes cannot be read' });
    const take = (mesh) => takeMeshes(api, model, mesh, metres, onMesh);
    try {
      for (; next < ids.length; next++) {
        api.StreamMeshes(model, [ids[next]], take, false);
        onProgress(next / ids.length);
      }
    } catch (error) {
      if (error instanceof TypeError) throw error;
      // After a crash web-ifc's memory cannot be trusted, so the rest is built by a new instance.
      next++;
    }
  }
}

function takeMeshes(api, model, { expressID, geometries }, metres, onMesh) {
  for (let i = 0, count = geometries.size(); i < count; i++) {
    const { geometryExpressID, geomType, flatTransformation: m } = geometries.get(i);
    if (geomType !== WebIfc.GEOM_TRIANGLES) continue;
    const geometry = api.GetGeometry(model, geometryExpressID);
    const [vertexStart, indexStart] = [geometry.GetVertexData() >>> 2, geometry.GetIndexData() >>> 2];
    const { HEAPF32, HEAPU32 } = api.wasmModule;
    // web-ifc turns the model so that y is up; this turns it back.
    const transform = [m[0], -m[2], m[1], m[4], -m[6], m[5], m[8], -m[10], m[9]];
    transform.push(m[12] * metres, -m[14] * metres, m[13] * metres);
    onMesh(
      expressID,
      HEAPF32.subarray(vertexStart, vertexStart + geometry.GetVertexDataSize()),
      HEAPU32.subarray(indexStart, indexStart + geometry.GetIndexDataSize()),
      transform,
    );
    geometry.delete();
  }
  geometries.delete();
}
