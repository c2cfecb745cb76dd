const count = (n) => n.toLocaleString('en');

const MESSAGES = {
  empty: () => 'The file is empty.',
  'not-ifc': ({ found }) =>
    found ? `This is not an IFC model: the file is of type ${found}.` : 'This is not an IFC model.',
  'cut-off': () => 'The file is cut off before its end. Export or copy it again.',
  'unsupported-schema': ({ schema }) => `The model is written as ${schema}. Export it as IFC2x3 or IFC4.`,
  'several-models': ({ count: n }) => `The zip holds ${n} IFC models. Import them one at a time.`,
  damaged: ({ detail }) => `The file is damaged: ${detail}.`,
  'no-members': () => 'The model has no members: no assemblies, beams, columns, braces or plates.',
  'too-large': ({ limitMb }) => `The model is larger than the limit of ${count(limitMb)} MB, unpacked.`,
  'too-many-members': ({ count: n, limit }) =>
    `The model has ${count(n)} members, and the limit is ${count(limit)}.`,
  'out-of-time': ({ minutes }) =>
    `The model was not converted within ${minutes} minutes. Export it a phase at a time.`,
  'out-of-memory': () => 'The model needs more memory than the server allows. Export it a phase at a time.',
};

/** A model that cannot be used, with the cause as a code for translation and as an English message. */
export class ModelError extends Error {
  constructor(code, params = {}) {
    super(MESSAGES[code](params));
    this.name = 'ModelError';
    this.code = code;
    this.params = params;
  }
}
