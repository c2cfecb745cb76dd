import { loadSecret, sameSecret, signatureOf } from '#platform/secrets.js';
import { DAY_MS } from '#rules/schedule/days.js';

// No 0, O, 1 or I: a code is read from one screen and typed on another.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const RESET_CODE_MS = 2 * DAY_MS;
export const FIRST_CODE_MS = 14 * DAY_MS;

/** Twelve bytes as `ABCD-EFGH-JKLM`. */
export const spellCode = (bytes) =>
  Array.from(bytes, (byte) => LETTERS[byte % LETTERS.length])
    .join('')
    .replace(/(.{4})(?!$)/g, '$1-');

const asTyped = (code) => code.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '');

/** Codes are compared without case, spaces or hyphens. */
export const sameCode = (typed, expected) => sameSecret(asTyped(typed), asTyped(expected));

/** Gives the function from a row of `oneTimeCodes` to its code. */
export async function codeSpeller(ctx) {
  const secret = await ctx.elevated(() => loadSecret(ctx.db, 'one-time codes'));
  return ({ nonce }) => spellCode(Buffer.from(signatureOf(secret, nonce), 'base64url').subarray(0, 12));
}
