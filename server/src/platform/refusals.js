/** An answer of `{code, message, ...details}`. Throwing one rolls the request back. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

const refusal = (statusCode) => (code, message, details) => new Refusal(statusCode, code, message, details);

export const invalid = refusal(400);
export const notSignedIn = refusal(401);
export const forbidden = refusal(403);
export const againstRule = refusal(409);
export const tooLarge = refusal(413);

/** A refusal that a form shows beside the field `path`. */
export const invalidField = (path, code, message, details) =>
  invalid(code, message, { ...details, issues: [{ path, code, message }] });

export const invalidInput = (zodIssues) => {
  const issues = zodIssues.map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.slice(0, 5).map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return invalid('invalid', summary.join('; '), { issues: issues.slice(0, 50) });
};

// The database makes a forbidden row look like a missing one, so both get this answer.
export const unavailable = () => forbidden('unavailable', 'No longer available');

export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalidInput(error.issues);
  return data;
}
