import i18next from 'i18next';

/** A server's `{code, params, message}` as `remarks.<code>` words it, or else its English. A `line` is named first. */
export function remarkText({ code, params = {}, message, line }) {
  const key = `remarks.${code}`;
  const { count } = params;
  if (!i18next.exists(key, { count })) return message;
  const lists = Object.entries(params).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(', ') : value,
  ]);
  const text = i18next.t(key, { replace: Object.fromEntries(lists), count });
  return line ? i18next.t('tables.atLine', { line, text }) : text;
}
