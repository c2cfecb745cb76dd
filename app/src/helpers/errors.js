import i18next from 'i18next';

const textsUnder = (section) => i18next.getResource(i18next.language, 'translation', section) ?? {};
const lookUp = (section, key) =>
  Object.hasOwn(textsUnder(section), key) ? textsUnder(section)[key] : undefined;

/** A schema's or the server's message for a field: an error code, or an English sentence listed under `checks`. */
export function checkText(message) {
  return lookUp('errors', message) ? i18next.t(`errors.${message}`) : (lookUp('checks', message) ?? message);
}

/**
 * What to tell a person about a failure: `errors.<code>` filled with its details, or else its own message.
 * A `variant` among the details picks `errors.<code>_<variant>`, where the language has it.
 */
export function errorText(error) {
  const details = error?.details ?? error;
  const replace = { ...details, ...details?.params };
  const { count, variant: context } = replace;
  const key = `errors.${error?.code}`;
  if (error?.issues?.length && error.code === 'invalid') return checkText(error.issues[0].message);
  if (error?.code && i18next.exists(key, { count, context }))
    return i18next.t(key, { replace, count, context });
  if (error?.status >= 500 || !error?.message) return i18next.t('errors.unexpected');
  return checkText(error.message);
}

function boundText({ origin, inclusive }, side, bound) {
  const count = Number(bound);
  if (origin === 'string') return i18next.t(`common.check.${side}Characters`, { count });
  if (origin === 'array') return i18next.t(`common.check.${side}Items`, { count });
  return i18next.t(`common.check.${side}${inclusive ? 'Number' : 'Exclusive'}`, { count });
}

/** Words a zod issue for which the schema has no message of its own. */
export function issueText(issue) {
  if (issue.input == null || issue.input === '') return i18next.t('common.check.required');
  if (issue.code === 'too_small') return boundText(issue, 'min', issue.minimum);
  if (issue.code === 'too_big') return boundText(issue, 'max', issue.maximum);
  if (issue.expected === 'int') return i18next.t('common.check.wholeNumber');
  return i18next.t(issue.expected === 'number' ? 'common.check.number' : 'common.check.invalid');
}
