const ID_OF = {
  project: 'projects',
  member: 'members',
  shipment: 'shipments',
  department: 'departments',
  key: 'files',
};

function idNamed(name, { ids }) {
  const [, kind = 'users'] = Object.entries(ID_OF).find(([part]) => name.toLowerCase().includes(part)) ?? [];
  return ids[kind];
}

/** The plainest choices: only what is required, and the first of any alternatives. */
export const PLAIN = { include: () => false, among: (choices) => choices[0], spoil: (value) => value };

/** A value that fits a JSON schema and names real things, as far as `style` leaves it so. */
function valueFor(schema, name, world, style) {
  const again = (inner, innerName = name) => valueFor(inner, innerName, world, style);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return again(style.among(choices));
  if (schema.enum || 'const' in schema) return style.spoil(style.among(schema.enum ?? [schema.const]));

  const fields = Object.entries(schema.properties ?? {}).filter(
    ([key]) => schema.required?.includes(key) || style.include(),
  );
  const texts = { uuid: idNamed(name, world), date: world.today, 'date-time': `${world.today}T09:00:00Z` };
  const makers = {
    object: () => Object.fromEntries(fields.map(([key, inner]) => [key, again(inner, key)])),
    array: () => Array.from({ length: schema.minItems || 1 }, () => again(schema.items ?? {})),
    string: () => texts[schema.format] ?? '1'.repeat(schema.minLength || 1),
    integer: () => Math.max(schema.minimum ?? 1, 1),
    number: () => Math.max(schema.minimum ?? 1, 1),
    boolean: () => style.among([false, true]),
  };
  return style.spoil(makers[[schema.type].flat()[0]]?.() ?? null);
}

/** The arguments of `client.send` for an OpenAPI operation. `given` overrides the body's or query's fields. */
export function requestFor({ method, path, parameters = [], requestBody }, world, style, given) {
  const value = ({ schema, name }) => valueFor(schema, name, world, style);
  const text = (any) => String(any).toWellFormed();
  const filled = path.replace(/([^/]+)\/\{(\w+)\}|\{(\w+)\}/g, (_, before, name, alone) => {
    const real = world.ids[before]
      ? style.spoil(world.ids[before])
      : value(parameters.find((each) => each.name === (name ?? alone)));
    return (before ? `${before}/` : '') + encodeURIComponent(text(real));
  });

  const { 'application/json': json, 'multipart/form-data': upload } = requestBody?.content ?? {};
  const wanted = parameters.filter((each) => each.in === 'query' && (each.required || style.include()));
  const query = {
    ...Object.fromEntries(wanted.map((each) => [each.name, text(value(each))])),
    ...(!json && given),
  };
  const url = `${filled}?${new URLSearchParams(query)}`;
  if (json)
    return [
      method,
      url,
      given ? { ...value({ ...json, name: '' }), ...given } : value({ ...json, name: '' }),
    ];
  if (!upload) return [method, url];

  const form = new FormData();
  const { file, ...fields } = { ...value({ ...upload, name: '' }), ...given };
  for (const [name, field] of Object.entries(fields)) form.append(name, text(field));
  form.append('file', new Blob([text(file)]), 'upload.txt');
  return [method, url, form];
}
